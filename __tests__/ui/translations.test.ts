import {createI18n} from '../../src/i18n';
import {en} from '../../src/i18n/locales/en';
import {es} from '../../src/i18n/locales/es';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    listMessages(messages).map(([key, message]) => [
      key,
      [...new Set(message.match(/{{\w+}}/g))].sort(),
    ]),
  );
}

describe('the messages', () => {
  it('have the same keys and placeholders in Spanish as in English', () => {
    expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
  });

  it('are never empty', () => {
    expect(listMessages({en, es}).filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  it('have both forms of each plural', () => {
    const keys = listMessages(en).map(([key]) => key);
    const listStems = suffix =>
      keys.filter(key => key.endsWith(suffix)).map(key => key.slice(0, -suffix.length));

    expect(listStems('_one')).toEqual(listStems('_other'));
  });

  it('use no technical term', () => {
    expect(
      listMessages({en, es}).filter(([, message]) => /geofence|geocerca|\bEVV\b/i.test(message)),
    ).toEqual([]);
  });
});

describe('an interpolated value', () => {
  const {t} = createI18n('en');

  it.each([
    "Zoë O'Brien-Nguyễn",
    '<b>Use side door</b> {{name}} $t(x)',
    '$t(common.back)',
    '{{client}}',
    '{{- client}}',
    "$& $1 $' $$",
  ])('is shown as written: %s', client => {
    expect(t('common.clockOutFirst', {client})).toBe(`Clock out of ${client} first.`);
  });

  it('is shown as written when it holds a later placeholder of the same message', () => {
    expect(t('format.date', {month: '{{day}}', day: 11})).toBe('{{day}} 11');
  });

  it('is shown as written when it holds an earlier placeholder of the same message', () => {
    expect(t('format.date', {month: 'Jan', day: '{{month}}'})).toBe('Jan {{month}}');
  });
});

describe.each([
  ['with', Intl.PluralRules],
  ['without', undefined],
])('plurals %s Intl.PluralRules', (_name, pluralRules) => {
  const originalPluralRules = Intl.PluralRules;

  beforeEach(() => {
    Intl.PluralRules = pluralRules;
  });

  afterEach(() => {
    Intl.PluralRules = originalPluralRules;
  });

  it.each([
    ['en', 1, 'Last payroll week'],
    ['en', 2, '2 weeks ago'],
    ['es', 1, 'Semana de pago pasada'],
    ['es', 0, 'Hace 0 semanas'],
    ['es', 2, 'Hace 2 semanas'],
  ])('select the %s form for %i', (language, count, expected) => {
    expect(createI18n(language).t('hours.weeksAgo', {count})).toBe(expected);
  });
});
