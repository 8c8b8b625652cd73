const frameId = 'printed-page';

/** Stands in for the phone's PDF and share sheet with the browser's print dialog. */
export const printer = {
  embedImage: async (uri) => uri,

  sharePdf({ html }) {
    document.getElementById(frameId)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: frameId, srcdoc: html });
    frame.style.display = 'none';
    return new Promise((resolve) => {
      frame.onload = () => resolve(frame.contentWindow.print());
      document.body.append(frame);
    });
  },
};
