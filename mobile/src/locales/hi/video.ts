import type { en } from '../en';

export const video: typeof en.video = {
  title: 'परिचय वीडियो',
  play: 'चलाएँ: {{title}}',
  unavailable: 'वीडियो नहीं चल सका',
  none: 'अभी कोई परिचय वीडियो नहीं है।',
  request: 'वीडियो माँगें',
  requested: 'माँग लिया',
  askedAt: 'आपने {{moment}} वीडियो माँगा था। तैयार होने पर हम बता देंगे।',
};
