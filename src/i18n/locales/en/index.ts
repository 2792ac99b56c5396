import common from './common.json';
import editor from './editor.json';
import exportSheet from './export.json';
import library from './library.json';
import play from './play.json';
import settings from './settings.json';
import shapeTools from './shapeTools.json';

export const en = { common, editor, export: exportSheet, library, play, settings, shapeTools };
