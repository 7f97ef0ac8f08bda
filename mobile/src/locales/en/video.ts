export const video = {
  title: 'Video introduction',
  play: 'Play: {{title}}',
  unavailable: 'Video unavailable',
  none: 'No video introduction yet.',
  request: 'Request video',
  requested: 'Requested',
  askedAt: 'You asked for a video {{moment}}. We will tell you when it is ready.',
};
