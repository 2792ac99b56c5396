it('applies French plural rules on an engine without Intl.PluralRules', () => {
  delete Intl.PluralRules;
  const i18n = jest.requireActual('@i18n/createI18n').createI18n('fr');
  i18n.addResources('fr', 'translation', { page_one: 'page', page_other: 'pages' });

  expect(i18n.t('page', { count: 0 })).toBe('page');
});
