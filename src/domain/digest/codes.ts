import { plainText } from '../plainText';

// Passing an advert by mistake costs a glance; holding a login code costs the login. So in doubt,
// text is a code.

/** "Code", "password" or "verify", as stems, so that compounds and inflections match. */
const CODE_STEMS = [
  'code|c[oó]digo|codice|\\bcodi\\b|\\bcod(ul)?\\b|k[oó]d|kóð|kood|\\bmã |msimbo',
  'passw|wachtwoord|contraseña|\\bclave|senha|mot de passe|has[łl]o|heslo|ş[iİ]fre|parol|jelsz',
  'lösenord|passord|salasana|v[eé]rifi|doğrulama|\\b(otp|2fa|mfa|pin|[a-z]?tan|token)\\b',
  '\\b(log|sign)[ -]?in|код|парол|κωδικ|קוד|סיסמ|رمز|كود|کد|کوڈ|կոդ|კოდ|ኮድ',
  'कोड|ओटीपी|কোড|ওটিপি|કોડ|ਕੋਡ|குறியீ|కోడ్|ಕೋಡ್|കോഡ്|รหัส',
  '[证验态认密全]码|[證驗態認密全]碼|コード|認証|確認番号|パスワード|인증|코드|비밀번호',
];
const CODE_WORD = new RegExp(CODE_STEMS.join('|'), 'i');

/** These announce a code even when the preview stops short of it. */
const CODE_PHRASE = new RegExp(
  [
    '(verification|security|confirmation|authentication|access|login|sign.?in) (pass)?code',
    '(one.?time|single.?use) (code|pass|pin)|(login|sign.?in|magic) link|\\botp\\b',
    '(log|sign).?in (request|attempt)|trying to (log|sign).?in|\\b(use|enter) \\d{4,8}\\b',
    '(bestätigungs|sicherheits|verifizierungs|anmelde|einmal|verificatie)code',
    'c[oó]d(e|igo|ice) d[ei] (v[eé]rifica|s[eé]curit|segur|sicurezza|confirma|connexion)',
    'код подтверждения|doğrulama kodu|验证码|驗證碼|(認証|確認)コード|인증 ?(번호|코드)|رمز التحقق',
  ].join('|'),
  'i',
);

/** 1234, 123-456, 12 34 56 and 1 2 3 4. */
const DIGIT_CODE = /\d([ -]?\d){3}/;
/** X7K2PQ, a8f3c1 and AB1-C2D. */
const MIXED_CODE = /\b(?=[a-z-]{0,11}\d)(?=[\d-]{0,11}[a-z])[a-z\d][a-z\d-]{2,10}[a-z\d]\b/i;
/** QWE-RTY, and the QWERTY of "code: QWERTY" or "QWERTY is your code". */
const LETTER_CODE = /\b[A-Z]{3,4}-[A-Z]{3,4}\b|(:|\bis)\s?[A-Z]{4,8}\b|\b[A-Z]{4,8} is\b/;
const VOUCHER = /\d ?%|promo|coupon|voucher|discount|rabatt|gutschein|descuento/i;

/** With no word that we know: six digits that are no price, decimal or order number. */
const SIX_DIGITS =
  /(?<![\w#$€£¥₹/=]|\d[ .,:-]|order )(\d{6}|\d{3}[ -]\d{3})(?![\w%]|[ .,:-]\d| ?[$€£])/i;
const ONLY_DIGITS = /^\d{4,8}$/m;

/** Whether text looks as if it carries, or leads to, a one-time code. */
export function hasOneTimeCode(rawText: string): boolean {
  const text = rawText.split('\n').map(plainText).join('\n');
  if (CODE_PHRASE.test(text) || SIX_DIGITS.test(text) || ONLY_DIGITS.test(text)) return true;
  if (!CODE_WORD.test(text)) return false;
  if (DIGIT_CODE.test(text)) return true;
  return !VOUCHER.test(text) && (MIXED_CODE.test(text) || LETTER_CODE.test(text));
}
