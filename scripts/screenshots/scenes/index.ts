import { EXPORT_SCENES } from './export';
import { LIBRARY_SCENES } from './library';
import { MAZE_SCENES } from './maze';
import { PLAY_SCENES } from './play';
import { SETTINGS_SCENES } from './settings';
import { SHAPE_SCENES } from './shape';

export const SCENES = [
  ...LIBRARY_SCENES,
  ...SHAPE_SCENES,
  ...MAZE_SCENES,
  ...PLAY_SCENES,
  ...EXPORT_SCENES,
  ...SETTINGS_SCENES,
];
