export const city = {
  opening: {
    title: 'Getting the places ready',
    body: 'This takes a moment. The emergency numbers work now.',
    timedOut: 'This is taking long. The first visit needs a connection.',
  },
  failed: {
    title: 'The places could not be opened',
    body: 'Najik needs a little free space on this device, and may not work in a private browser window. None of your edits were deleted.',
  },
  elsewhere: {
    title: 'Najik is open in another tab',
    body: 'Carry on there, or close that tab and this one takes over.',
  },
  updated: 'The places were updated. Settings shows what changed.',
  updateReady: 'Newer places are ready. Download them in Settings.',
};
