import { buildPrintHtml } from '@rendering/page/buildPrintHtml';

import { drawPages } from './support/buildDocument';

const ASSETS = {
  documentName: 'Heart',
  language: 'en',
  fonts: { text: 'VEVYVA==', title: 'VElUTEU=' },
  photoDataUri: null,
};

it('escapes the title', () => {
  const html = buildPrintHtml(drawPages({ title: 'Zoë <3 & "Łukasz"' }), ASSETS);

  expect(html).toContain('>Zoë &lt;3 &amp; &quot;Łukasz&quot;</text>');
});

it('escapes the document name', () => {
  const html = buildPrintHtml(drawPages(), { ...ASSETS, documentName: '</title><b>' });

  expect(html).toContain('<title>&lt;/title&gt;&lt;b&gt;</title>');
});

it('embeds both fonts', () => {
  expect(buildPrintHtml(drawPages(), ASSETS).match(/base64,[^)]+/g)).toEqual([
    'base64,VEVYVA==',
    'base64,VElUTEU=',
  ]);
});

it('embeds the photo of a class set once', () => {
  const photoDataUri = 'data:image/jpeg;base64,UEhPVE8=';
  const pages = drawPages({ mazeCount: 5, hasPhoto: true });

  const html = buildPrintHtml(pages, { ...ASSETS, photoDataUri });

  expect(html.split(photoDataUri)).toHaveLength(2);
  expect(html.match(/<use /g)).toHaveLength(5);
});

it('uses no absolute CSS length', () => {
  const [style] = buildPrintHtml(drawPages(), ASSETS).match(/<style>.*<\/style>/)!;

  expect(style).not.toMatch(/\d(px|pt|mm|cm|in)\b/);
});
