const frameRate = 25;
const fullArea = { x: 0, y: 0, width: 1280, height: 720 };
const insetArea = { x: 976, y: 542, width: 288, height: 162 };

function createVideo() {
  return Object.assign(document.createElement('video'), { muted: true, playsInline: true });
}

function setVideoStream(video, stream) {
  if (video.srcObject === stream) return;
  video.srcObject = stream;
  // play() rejects only when a later stream replaces this one.
  if (stream) video.play().catch(() => {});
}

/** Draws the whole picture, centred in `area`. */
function drawVideo(context, video, area) {
  if (video.readyState < video.HAVE_CURRENT_DATA) return;
  const scale = Math.min(area.width / video.videoWidth, area.height / video.videoHeight);
  const width = video.videoWidth * scale;
  const height = video.videoHeight * scale;
  const x = area.x + (area.width - width) / 2;
  const y = area.y + (area.height - height) / 2;
  context.drawImage(video, x, y, width, height);
}

/**
 * Mixes the inputs into one `stream` whose tracks never change, so the teacher can switch inputs
 * during a recording. It draws at a fixed rate, because a still screen yields no frames and would
 * stall the segments.
 */
export function createMixer() {
  const canvas = document.createElement('canvas');
  canvas.width = fullArea.width;
  canvas.height = fullArea.height;
  const context = canvas.getContext('2d', { alpha: false });
  const cameraVideo = createVideo();
  const screenVideo = createVideo();
  const frameTimer = new Worker(new URL('./frameTimer.worker.js', import.meta.url));
  frameTimer.onmessage = () => {
    context.fillRect(0, 0, canvas.width, canvas.height);
    drawVideo(context, screenVideo, fullArea);
    drawVideo(context, cameraVideo, screenVideo.srcObject ? insetArea : fullArea);
  };
  frameTimer.postMessage(1000 / frameRate);

  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext);
  const destination = analyser.connect(new MediaStreamAudioDestinationNode(audioContext));
  // Without a source, the audio track would stall when the microphone is unplugged.
  const silence = new ConstantSourceNode(audioContext, { offset: 0 });
  silence.connect(analyser);
  silence.start();
  let microphoneSource = null;

  return {
    stream: new MediaStream([
      ...canvas.captureStream(frameRate).getTracks(),
      ...destination.stream.getTracks(),
    ]),

    /** Each input is a MediaStream or null. */
    setInputs({ camera, screen, microphone }) {
      setVideoStream(cameraVideo, camera);
      setVideoStream(screenVideo, screen);
      microphoneSource?.disconnect();
      microphoneSource = microphone && audioContext.createMediaStreamSource(microphone);
      microphoneSource?.connect(analyser);
      // The browser allows audio processing once the page is capturing.
      if (microphone) audioContext.resume();
    },

    /** Returns the microphone's recent peak, from 0 to 1. */
    getAudioLevel() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.max(...samples.map(Math.abs)));
    },

    close() {
      frameTimer.terminate();
      audioContext.close();
    },
  };
}
