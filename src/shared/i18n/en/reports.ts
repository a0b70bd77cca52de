export const reports = {
  new: 'New report',
  edit: 'Edit report',
  progress: '{{percent}} complete',
  actions: 'Actions for the report of {{date}}',
  empty: {
    title: 'No reports yet',
    contractor:
      'A few photos and a line of text show your client how the work is going.',
    client:
      'Photos and news from the site appear here as soon as your contractor publishes them.',
  },
  form: {
    project: 'Project',
    projectRequired: 'Choose a project.',
    text: 'What has been done?',
    textPlaceholder: 'The walls are tiled. We grout tomorrow.',
    contentRequired: 'Write a few words or add a photo.',
    percentComplete: 'Percent complete',
    percentInvalid: 'Enter a whole number from 0 to 100.',
    decrease: 'Less progress',
    increase: 'More progress',
    media: 'Photos and videos · {{count}} of {{limit}}',
    clientNotified: '{{name}} sees this report as soon as it is published.',
    clientNotInvited:
      '{{name}} will see this report after joining with your invite.',
    alreadySent:
      'This report was sent while you were editing it. Copy your changes into a new report.',
    publish: 'Publish report',
  },
  deletion: {
    action: 'Delete report',
    title: 'Delete this report?',
    message:
      'Your client will no longer see it, and its photos and videos are deleted for good.',
    unsentMessage:
      'It has not been sent, so its text, photos and videos will be lost.',
    done: 'Report deleted',
  },
};
