export const offlineMap = {
  title: 'Offline map',
  note: 'Any part of the map that you look at is saved too.',
  noServer: 'This copy of Najik has no server to download the full map from.',
  overview: {
    title: 'Overview only',
    detail: 'The full map, with every lane and building, is about {{expected}} ({{total}} tiles).',
  },
  partial: { title: 'Partly saved', detail: '{{saved}} of {{total}} tiles · {{size}}' },
  complete: {
    title: 'Full map saved',
    detail: '{{saved}} tiles · {{size}}. It works with no signal and never expires.',
  },
  downloading: 'Downloading the map…',
  progress: 'Map download',
  percent: '{{value}}%',
  download: 'Download map tiles for offline',
  resume: 'Resume download',
  cancel: 'Cancel download',
  hold: {
    offline: 'Waiting for a connection',
    offlineDetail: 'The download carries on when you are back online.',
    wifi: 'Waiting for Wi-Fi',
    wifiDetail: 'You chose to download over Wi-Fi only.',
    wifiAction: 'Use mobile data',
    unknownNetwork: 'The download is paused',
    unknownNetworkDetail: 'This device cannot tell whether you are still on Wi-Fi.',
    unknownNetworkAction: 'Resume download',
  },
  fault: {
    connection: 'The map download failed',
    connectionDetail:
      'The server could not be reached, or this network wants you to sign in. What has arrived is kept.',
    storage: 'Not enough space on this device',
    storageDetail:
      'Najik needs about {{needed}} free to finish. Your places and edits are unchanged.',
  },
  large: {
    title: 'This is a large download',
    body: 'The map is over {{limit}}: it takes about {{expected}} of storage on this device.',
    confirm: 'Download',
  },
  remove: {
    action: 'Delete saved map',
    busy: 'Deleting…',
    title: 'Delete the saved map?',
    body: 'The overview map, your places and your edits stay. You can download it again.',
    confirm: 'Delete',
    failed: 'The map could not be deleted. {{cause}}',
  },
};
