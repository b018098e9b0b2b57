import type { DisposalMethod, ReasonCode } from '@/domain/exhibits/exhibit';
import type { PhotoRegion } from '@/domain/pedestals/pedestal';

import type { SamplePhotoName } from './samplePhotos';

export interface SampleItem {
  /** In the order of `LANGUAGES`. */
  names: [en: string, es: string, ja: string, ko: string];
  reasonCode: ReasonCode;
  /** Days before today. */
  daysAgo: [letGo: number, bought?: number, lastUsed?: number];
  priceUsd?: number;
  disposalMethod?: DisposalMethod;
  photo?: SamplePhotoName;
  isOnPedestal?: boolean;
  pedestalRegion?: PhotoRegion;
}

// prettier-ignore
export const SAMPLE_ITEMS: SampleItem[] = [
  { names: ['Chemistry textbook', 'Libro de química', '化学の教科書', '화학 교과서'], reasonCode: 'outgrown', daysAgo: [1040, 3200, 2560], priceUsd: 74, disposalMethod: 'sold' },
  { names: ['Futon', 'Sofá cama', 'ソファベッド', '소파베드'], reasonCode: 'no_space', daysAgo: [985, 2400, 1000], priceUsd: 260, disposalMethod: 'given_away' },
  { names: ['Party dress', 'Vestido de fiesta', 'パーティードレス', '파티 드레스'], reasonCode: 'never_used', daysAgo: [930, 1300], priceUsd: 120, disposalMethod: 'sold' },
  { names: ['Inkjet printer', 'Impresora', 'プリンター', '프린터'], reasonCode: 'broken', daysAgo: [860, 1700, 900], priceUsd: 89, disposalMethod: 'recycled' },
  { names: ['Fondue set', 'Juego de fondue', 'フォンデュ鍋', '퐁듀 냄비'], reasonCode: 'never_used', daysAgo: [800, 1500, 1499], disposalMethod: 'donated' },
  { names: ['Wall clock', 'Reloj de pared', '掛け時計', '벽시계'], reasonCode: 'changed_taste', daysAgo: [745] },
  { names: ['Hiking boots', 'Botas de montaña', '登山靴', '등산화'], reasonCode: 'broken', daysAgo: [690, 2100, 720], priceUsd: 140, disposalMethod: 'thrown_away' },
  { names: ['Yoga mat', 'Esterilla de yoga', 'ヨガマット', '요가 매트'], reasonCode: 'duplicate', daysAgo: [640, 900, 880], priceUsd: 25, disposalMethod: 'given_away' },
  { names: ['Reading chair', 'Sillón de lectura', '読書用の椅子', '독서 의자'], reasonCode: 'no_space', daysAgo: [590, 1750, 630], priceUsd: 210, disposalMethod: 'sold' },
  { names: ['Old screenshots', 'Capturas de pantalla', '古いスクリーンショット', '오래된 스크린샷'], reasonCode: 'no_space', daysAgo: [540], disposalMethod: 'deleted' },
  { names: ['Headphones', 'Auriculares', 'ヘッドホン', '헤드폰'], reasonCode: 'broken', daysAgo: [500, 1250, 520], priceUsd: 99, disposalMethod: 'recycled' },
  { names: ['Silk blouse', 'Blusa de seda', 'シルクのブラウス', '실크 블라우스'], reasonCode: 'never_used', daysAgo: [455, 800], priceUsd: 68, disposalMethod: 'donated' },
  { names: ['Denim jacket', 'Chaqueta vaquera', 'デニムジャケット', '청재킷'], reasonCode: 'outgrown', daysAgo: [410, 1500, 700], priceUsd: 75, disposalMethod: 'donated' },
  { names: ['Perfume', 'Perfume', '香水', '향수'], reasonCode: 'changed_taste', daysAgo: [370, 700, 680], priceUsd: 62 },
  { names: ['Weekly planner', 'Agenda semanal', '手帳', '다이어리'], reasonCode: 'never_used', daysAgo: [340, 730, 721], priceUsd: 18, disposalMethod: 'recycled' },
  { names: ['Board game', 'Juego de mesa', 'ボードゲーム', '보드게임'], reasonCode: 'never_used', daysAgo: [310, 600], priceUsd: 42, disposalMethod: 'given_away' },
  { names: ['Waffle maker', 'Gofrera', 'ワッフルメーカー', '와플 메이커'], reasonCode: 'no_space', daysAgo: [285, 900, 490], priceUsd: 35, disposalMethod: 'sold' },
  { names: ['Raincoat', 'Impermeable', 'レインコート', '우비'], reasonCode: 'duplicate', daysAgo: [260, 650, 440], priceUsd: 55, disposalMethod: 'donated' },
  { names: ['Glass vase', 'Jarrón de cristal', 'ガラスの花瓶', '유리 꽃병'], reasonCode: 'other', daysAgo: [235] },
  { names: ['Tablet', 'Tableta', 'タブレット', '태블릿'], reasonCode: 'broken', daysAgo: [210, 1900, 300], priceUsd: 329, disposalMethod: 'recycled' },
  { names: ['High heels', 'Zapatos de tacón', 'ハイヒール', '하이힐'], reasonCode: 'never_used', daysAgo: [185, 500, 499], priceUsd: 90, disposalMethod: 'sold' },
  { names: ['Cookbook', 'Libro de recetas', '料理本', '요리책'], reasonCode: 'never_used', daysAgo: [160, 640], priceUsd: 30, disposalMethod: 'given_away' },
  { names: ['Curling iron', 'Rizador de pelo', 'ヘアアイロン', '고데기'], reasonCode: 'changed_taste', daysAgo: [140, 1000, 700], priceUsd: 40 },
  { names: ['Side table', 'Mesa auxiliar', 'サイドテーブル', '협탁'], reasonCode: 'changed_taste', daysAgo: [120, 1100, 130], priceUsd: 60, disposalMethod: 'sold' },
  { names: ['Teddy bear', 'Oso de peluche', 'くまのぬいぐるみ', '곰인형'], reasonCode: 'outgrown', daysAgo: [100], disposalMethod: 'given_away' },
  { names: ['Corduroy trousers', 'Pantalón de pana', 'コーデュロイのパンツ', '코듀로이 바지'], reasonCode: 'outgrown', daysAgo: [84, 800, 380], priceUsd: 49, disposalMethod: 'donated' },
  { names: ['Phone charger', 'Cargador', '充電器', '충전기'], reasonCode: 'duplicate', daysAgo: [70], disposalMethod: 'recycled' },
  { names: ['Wool scarf', 'Bufanda de lana', 'ウールのマフラー', '울 목도리'], reasonCode: 'never_used', daysAgo: [55, 420], priceUsd: 32, disposalMethod: 'donated' },
  { names: ['Scented candle', 'Vela aromática', 'アロマキャンドル', '향초'], reasonCode: 'never_used', daysAgo: [42] },
  { names: ['Blender', 'Batidora', 'ミキサー', '믹서기'], reasonCode: 'duplicate', daysAgo: [31, 400, 388], priceUsd: 59, disposalMethod: 'given_away', photo: 'blender', isOnPedestal: true, pedestalRegion: { x: 0.28, y: 0.12, width: 0.48, height: 0.8 } },
  { names: ['Jigsaw', 'Rompecabezas', 'ジグソーパズル', '직소 퍼즐'], reasonCode: 'no_space', daysAgo: [20, 380, 366], priceUsd: 22, disposalMethod: 'donated' },
  { names: ['Fountain pen', 'Pluma estilográfica', '万年筆', '만년필'], reasonCode: 'never_used', daysAgo: [12, 700], priceUsd: 45 },
  { names: ['Sneakers', 'Zapatillas', 'スニーカー', '운동화'], reasonCode: 'outgrown', daysAgo: [7, 900, 340], priceUsd: 85, disposalMethod: 'donated', photo: 'sneaker', isOnPedestal: true },
  { names: ['World atlas', 'Atlas del mundo', '世界地図帳', '세계 지도책'], reasonCode: 'no_space', daysAgo: [6, 2000, 1360], priceUsd: 38, disposalMethod: 'donated', photo: 'book' },
  { names: ['Table lamp', 'Lámpara de mesa', 'テーブルランプ', '탁상 조명'], reasonCode: 'changed_taste', daysAgo: [5, 1400, 60], priceUsd: 70, disposalMethod: 'sold', photo: 'lamp', isOnPedestal: true },
  { names: ['Wool sweater', 'Jersey de lana', 'ウールのセーター', '울 스웨터'], reasonCode: 'never_used', daysAgo: [4, 390], priceUsd: 79, disposalMethod: 'donated', photo: 'sweater' },
  { names: ['Stoneware mug', 'Taza de gres', '陶器のマグ', '도자기 머그'], reasonCode: 'broken', daysAgo: [3, 845, 5], priceUsd: 16, photo: 'mug' },
  { names: ['Stockpot', 'Olla grande', '寸胴鍋', '곰솥'], reasonCode: 'no_space', daysAgo: [2, 600, 504], priceUsd: 48, disposalMethod: 'given_away' },
  { names: ['Linen shirt', 'Camisa de lino', 'リネンのシャツ', '리넨 셔츠'], reasonCode: 'never_used', daysAgo: [2] },
  { names: ['Film camera', 'Cámara analógica', 'フィルムカメラ', '필름 카메라'], reasonCode: 'changed_taste', daysAgo: [0, 365, 334], priceUsd: 180, disposalMethod: 'sold', photo: 'camera', isOnPedestal: true },
];
