import { describe, expect, it } from 'vitest';

import { indexTerms, searchMatcher } from '../src/search';
import { countCharacters, textField } from '../src/text';

describe('a text field', () => {
  const field = textField('It', 140, { whenEmpty: 'Write something.' });
  const complaint = typed => field.safeParse(typed).error?.issues[0].message;

  it('accepts 140 rainbow flags and refuses 141', () => {
    expect(field.parse('🏳️‍🌈'.repeat(140))).toBe('🏳️‍🌈'.repeat(140));
    expect(complaint('🏳️‍🌈'.repeat(141))).toContain('cut 1');
  });

  it('trims, composes accents and counts CRLF once', () => {
    expect(field.parse('  e\u0301\r\nb ')).toBe('é\nb');
    expect(countCharacters('  e\u0301\r\nb ')).toBe(3);
  });

  it('refuses NUL, lone surrogates and piles of combining marks', () => {
    expect(complaint('a\0')).toContain('cannot be saved');
    expect(complaint('a\ud83d')).toContain('cannot be saved');
    expect(complaint(`a${'\u0301'.repeat(3000)}`)).toContain('too long');
  });

  it('treats invisible text as empty', () => {
    expect(complaint(' \u200b\u3164\n')).toBe('Write something.');
  });
});

describe('search', () => {
  const finds = (query, text) => searchMatcher(query)(indexTerms(text));

  it.each([
    ['brid', 'Bríd Ní Mhaille'],
    ['BRÍD', 'Brid'],
    ['lukasz', 'Łukasz'],
    ['soren', 'Søren'],
    ['yilmaz', 'Yılmaz'],
    ['ilker', 'İlker'],
    ['strasse', 'Straße'],
    ['duc', 'Đức'],
    ['obrien', 'O’Brien'],
    ["o'bri", 'O’Brien'],
    ['brien', "O'Brien"],
    ["o'brien", 'O´Brien'],
    ['Oʼbrien', 'Smith-O’Brien'],
    ["ka'iulani", 'Kaʻiulani'],
    ["ג'ורג'", 'ג׳ורג׳'],
    ['cofounder', 'A co-founder'],
    ['founder', 'A co-founder'],
    ['nodejs', 'Node.js'],
    ['میخواهم', 'می\u200cخواهم'],
    ['山田太郎', '山田 太郎'],
    ['🇮🇪', 'Founders in 🇬🇧🇮🇪'],
    ['νικοσ', 'Νίκος'],
    ['学習', '私は機械学習の研究をしています'],
    ['習', '機械学習'],
    ['민준', '김민준'],
    ['lora', 'ＬｏＲａの技術者'],
    ['せんさー', '土壌センサーの開発'],
    ['ｽｽﾞｷ', 'すずき さくら'],
    ['\u0643ر\u064aم', '\u06a9ر\u06ccم'],
    ['مصطف\u06cc', 'مصطف\u0649'],
    ['eng firm', 'A firmware engineer'],
  ])('finds %s in %s', (query, text) => {
    expect(finds(query, text)).toBe(true);
  });

  it.each([
    ['ware', 'firmware'],
    ['firm soil', 'firmware'],
    ['機学', '機械学習'],
    ['35', '3.5'],
    ['🇮🇹', '🇮🇪'],
    ['%', 'anything'],
  ])('does not find %s in %s', (query, text) => {
    expect(finds(query, text)).toBe(false);
  });
});
