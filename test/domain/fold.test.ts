import fc from 'fast-check';
import { compact, fold } from '../../src/domain/matching/fold';

test.each([
  ['  Google   Maps ', 'google maps'],
  ['F-Droid', 'f droid'],
  ['Génération', 'generation'],
  ['Ge\u0301ne\u0301ration', 'generation'],
  ['ČHMÚ', 'chmu'],
  ['İstanbul ISPARTA ılık', 'istanbul isparta ilik'],
  ['Łódź Ørsted Straße Đà Nẵng Æon', 'lodz orsted strasse da nang aeon'],
  ['\u200eWhatsApp', 'whatsapp'],
  ['Smart\u200bThings', 'smartthings'],
  ['Play\u00a0Store', 'play store'],
  ['Ein\u00adstellungen', 'einstellungen'],
  ['ＬＩＮＥ', 'line'],
  ['UNO!™', 'uno'],
  ["McDonald's", 'mcdonalds'],
  ['McDonald’s', 'mcdonalds'],
  ['L’Équipe', 'l equipe'],
  ['🎵 Music', 'music'],
  ['', ''],
  [' \u200b ', ''],
])('%j folds to %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test.each([
  ['ΧΆΡΤΕΣ', 'χαρτεσ'],
  ['Пятёрочка', 'пятерочка'],
  ['שָׁלוֹם', 'שלום'],
  ['مُحَمَّد', 'محمد'],
  ['مكتبة', 'مکتبه'],
  ['ایرانسل', 'ايرانسل'],
  ['موسيقى', 'موسيقي'],
  ['カメラ', 'かめら'],
  ['ｶﾒﾗ', 'カメラ'],
  ['❤️', '❤'],
])('%s is the same as %s', (one, other) => {
  expect(fold(one)).toBe(fold(other));
  expect(fold(one)).not.toBe('');
});

test.each([
  ['ガス', 'カス'],
  ['किताब', 'कतब'],
  ['ไม้', 'ไม'],
  ['강', '가'],
  ['🎵', '📷'],
  ['+', '#'],
])('%s stays different from %s', (one, other) => {
  expect(fold(one)).not.toBe(fold(other));
});

test('marks that spell a word do not split it', () => {
  expect(fold('हिन्दी समाचार').split(' ')).toHaveLength(2);
});

test('any text folds to words with single spaces, and compacts to the same words', () => {
  const plain = fc.string({ unit: fc.constantFrom('a', 's', '1', ' ', "'") });
  fc.assert(
    fc.property(fc.oneof(plain, fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      expect(fold(text)).not.toMatch(/^\s|\s$|\s\s/);
      expect(compact(text)).toBe(fold(text).replaceAll(' ', ''));
      expect(fold(`\u200b${text}`)).toBe(fold(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});
