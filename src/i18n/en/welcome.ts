export const welcome = {
  title: 'The nearest help, even with no signal',
  saved: '{{count}} places in {{city}} are saved on this device.',
  version: 'Dataset version {{version}}',
  whyTitle: 'Why Najik asks for your location',
  why: 'To find what is nearest and show the way. It leaves this device only when you ask for a route, and is never stored.',
  notNow: 'Not now',
};
