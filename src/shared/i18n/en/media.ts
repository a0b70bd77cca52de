export const media = {
  takePhoto: 'Take photo',
  recordVideo: 'Record video',
  gallery: 'Gallery',
  chooseFromGallery: 'Choose from gallery',
  viewPhoto: 'View photo',
  removePhoto: 'Remove photo',
  item: {
    photo: 'Photo {{number}} of {{count}}',
    video: 'Video {{number}} of {{count}}',
  },
  remove: {
    photo: 'Remove photo {{number}}',
    video: 'Remove video {{number}}',
  },
  camera: {
    denied: {
      title: 'Plomada cannot use the camera',
      message:
        'You did not allow access to the camera. Choose from your gallery instead, or try the camera again and allow it.',
    },
    blocked: {
      title: 'The camera is turned off for Plomada',
      message:
        'Choose from your gallery instead, or allow the camera in your phone’s settings.',
    },
    unavailable: {
      title: 'No camera is available',
      message: 'You can choose from your gallery instead.',
    },
    openSettings: 'Open settings',
  },
  errors: {
    limitReached_one: 'Only one fits here. Remove it to add another.',
    limitReached_other:
      'The limit is {{count}} photos or videos. Remove one to add another.',
    videoTooLong:
      'A video can last up to {{limit}} seconds. Trim it in your gallery and add it again.',
    videoRequired: 'Choose a video, not a photo.',
    unreadable: 'We could not read that file. Choose another one.',
  },
  upload: {
    progress: 'Uploading {{number}} of {{count}}',
    refused: 'File {{number}} of {{count}}: {{message}}',
    retry: 'Upload failed — retry',
  },
  viewer: {
    title: 'Photos and videos',
    position: '{{number}} of {{count}}',
    previous: 'Previous',
    next: 'Next',
    videoFailed: 'This video could not be played. Check your connection.',
  },
};
