import {
  BUILT_IN_PUMP_PROFILES,
  DEFAULT_PUMP_PROFILE,
  getShortProfileName,
} from './builtInProfiles';

describe('built-in profiles', () => {
  it('keep their ids', () => {
    expect(BUILT_IN_PUMP_PROFILES.map(profile => profile.id)).toEqual([
      'built-in-cat-th55-e70',
      'built-in-cat-cx48-p2300',
      'built-in-allison-9826',
      'built-in-allison-9823',
    ]);
  });

  it('default to the first', () => {
    expect(DEFAULT_PUMP_PROFILE.id).toBe('built-in-cat-th55-e70');
  });
});

describe('getShortProfileName', () => {
  it('names a built-in profile by its transmission', () => {
    expect(BUILT_IN_PUMP_PROFILES.map(getShortProfileName)).toEqual([
      'Cat TH55-E70',
      'Cat CX48-P2300',
      'Allison 9826',
      'Allison 9823',
    ]);
  });

  it('keeps the full name of a custom profile', () => {
    expect(
      getShortProfileName({ name: 'Unit 7 · 5 in', isBuiltIn: false }),
    ).toBe('Unit 7 · 5 in');
  });
});
