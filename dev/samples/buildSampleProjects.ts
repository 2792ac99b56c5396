import dayjs from 'dayjs';

import { buildNameDrawing } from '@domain/lettering/buildNameDrawing';
import type { Font } from '@domain/lettering/parseFont';
import type { MazeSettings } from '@domain/maze/types';
import { createProject } from '@domain/project/createProject';
import type { Project } from '@domain/project/types';
import { buildStarterShapeStrokes, type StarterShapeId } from '@domain/starterShapes/starterShapes';

type Sample = { name: string; settings: Partial<MazeSettings> } & (
  { shape: StarterShapeId } | { text: string }
);

/** Most recently edited first. */
const SAMPLES: Sample[] = [
  {
    name: 'For Grandma',
    shape: 'heart',
    settings: { wallColor: '#BE185D', cellSize: 32, wallThickness: 5 },
  },
  { name: 'Emma', text: 'EMMA', settings: { wallColor: '#6D28D9' } },
  { name: 'Dino party', shape: 'dinosaur', settings: { wallColor: '#047857' } },
  {
    name: 'Class 2B',
    shape: 'rocket',
    settings: { wallColor: '#1D4ED8', background: 'color', backgroundColor: '#DBEAFE' },
  },
  {
    name: 'Whiskers',
    shape: 'cat',
    settings: { wallColor: '#C2410C', background: 'color', backgroundColor: '#FEF9C3' },
  },
  { name: 'Spring', shape: 'butterfly', settings: { wallColor: '#6D28D9' } },
  { name: 'Whale', shape: 'whale', settings: { wallColor: '#1D4ED8' } },
  { name: 'The castle for Oliver’s seventh birthday party', shape: 'castle', settings: {} },
];

function buildSampleProject(sample: Sample, index: number, nameFont: Font): Project {
  const project = createProject({
    id: `sample-${index}`,
    name: sample.name,
    createdAt: dayjs()
      .subtract(index * index * 4, 'hour')
      .toISOString(),
    seed: 7,
    photoUri: null,
  });
  const settings = { ...project.settings, ...sample.settings };
  if ('shape' in sample) {
    return { ...project, settings, strokes: buildStarterShapeStrokes(sample.shape) };
  }

  const { cellSize, wallThickness, ...drawing } = buildNameDrawing(nameFont, sample.text);
  return { ...project, ...drawing, settings: { ...settings, cellSize, wallThickness } };
}

export function buildSampleProjects(nameFont: Font): Project[] {
  return SAMPLES.map((sample, index) => buildSampleProject(sample, index, nameFont));
}
