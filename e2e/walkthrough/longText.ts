import type { Language } from '@/domain/locale/locale';

const PHRASES = {
  en: 'Grandmother’s hand-painted porcelain reading lamp with its pleated silken shades ',
  es: 'Lámpara de lectura de porcelana pintada a mano por mi abuela y su pantalla verde ',
  ja: '祖母から受け継いだ手描きの磁器の読書用ランプとプリーツ入りの絹のシェードと',
  ko: '할머니께 물려받은 손으로 그린 도자기 독서 조명과 주름진 비단 갓과 ',
};

export function createLongText(language: Language, characterCount: number): string {
  return ''.padEnd(characterCount, PHRASES[language]);
}
