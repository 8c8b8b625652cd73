function chooseFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png';
    input.onchange = () => resolve(input.files[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The browser's file chooser stands in for both the camera and the photo library. */
export const photoPicker = { takePhoto: chooseFile, choosePhoto: chooseFile };
