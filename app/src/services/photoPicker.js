import * as ImagePicker from 'expo-image-picker';

const pickerOptions = {
  mediaTypes: ['images'],
  quality: 0.6,
  // iOS otherwise hands over HEIC, which the server and the teacher's browser cannot read.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The server reads the format from the content, so the name and type are nominal. */
function toFormFile({ canceled, assets }) {
  return canceled ? null : { uri: assets[0].uri, name: 'photo.jpg', type: 'image/jpeg' };
}

/** Each function resolves to a value for `FormData.append`, or to null if the user cancels. */
export const photoPicker = {
  /** Rejects with the code `camera_denied` without the camera permission. */
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      throw Object.assign(new Error('The camera permission is denied'), { code: 'camera_denied' });
    }
    return toFormFile(await ImagePicker.launchCameraAsync(pickerOptions));
  },

  /** The system's picker needs no permission. */
  async choosePhoto() {
    return toFormFile(await ImagePicker.launchImageLibraryAsync(pickerOptions));
  },
};
