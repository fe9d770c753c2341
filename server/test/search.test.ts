import { beforeAll, describe, expect, it } from 'vitest';
import { BERLIN, createPlace, MYEONGDONG, SHIBUYA } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import { buildFeature, importFeatures } from './support/place-files.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
const HONGDAE = { lat: 37.554, lng: 126.9225 };
const GINZA = { lat: 35.671, lng: 139.765 };
const HANOI = { lat: 21.032, lng: 105.851 };
let member: Member;

const SHOPS = [
  [MYEONGDONG, '명동교자', { 'addr:full': '서울특별시 중구 명동10길 29' }],
  [MYEONGDONG, '오장동냉면'],
  [MYEONGDONG, '우래옥', { 'category:ko': '냉면/밀면' }],
  [MYEONGDONG, '충무김밥집'],
  [MYEONGDONG, '고궁비빔밥'],
  [MYEONGDONG, '남산치킨'],
  [MYEONGDONG, '스타벅스', { branch: '명동점' }],
  [MYEONGDONG, 'Kampungku', { 'diet:halal': 'yes' }],
  [MYEONGDONG, 'Petra', { cuisine: 'middle_eastern' }],
  [MYEONGDONG, 'Plant', { 'diet:vegan': 'only' }],
  [HONGDAE, '교촌치킨', { 'addr:quarter': '성산1동' }],
  [SHIBUYA, '一蘭', { cuisine: 'ramen', 'name:en': 'Ichiran' }],
  [SHIBUYA, '回転寿司まる', { 'addr:full': '東京都渋谷区宇田川町13-8' }],
  [MYEONGDONG, '레이어드안국'],
  [MYEONGDONG, '앤트러사이트커피로스터스', { amenity: 'cafe' }],
  [MYEONGDONG, '다운타우너', { cuisine: 'western' }],
  [MYEONGDONG, '노티드안국'],
  [MYEONGDONG, '정식당'],
  [MYEONGDONG, '홍콩반점', { cuisine: 'chinese' }],
  [MYEONGDONG, '신서갈비', { cuisine: 'barbecue' }],
  [MYEONGDONG, '7 Springs'],
  [SHIBUYA, 'AFURI'],
  [SHIBUYA, 'ストリーマー'],
  [HANOI, "Pizza 4P's"],
  [SHIBUYA, 'パン工房'],
  [SHIBUYA, 'ハン食堂'],
  [SHIBUYA, '焼きそば太郎'],
  [SHIBUYA, 'そば処みつ'],
  [SHIBUYA, '大阪王将'],
  [GINZA, 'ラーメン篝'],
  [HANOI, 'Bún đậu Cô Tuyến'],
  [HANOI, 'Phở Thìn'],
  [HANOI, 'Quán Phố Cổ'],
  [{ lat: 18.788, lng: 98.988 }, 'ข้าวซอยแม่สาย'],
];

beforeAll(async () => {
  const features = SHOPS.map(([position, name, tags], index) =>
    buildFeature(`node/${index}`, { name, ...tags }, position),
  );
  await importFeatures(server, features);
  member = await createMember(server);
});

async function search(q: string, position = MYEONGDONG) {
  const { body } = await member.client
    .get('/places/search')
    .query({ q, ...position })
    .expect(200);
  return { ...body, names: body.items.map((place) => place.nameOriginal) };
}

describe('dishes', () => {
  it.each(['naengmyeon', 'cold noodles', '冷麺', '냉면 맛집', 'best naengmyeon near me'])(
    'finds 냉면 shops for %s, those named for the dish first',
    async (query) => {
      expect((await search(query)).names).toEqual(['오장동냉면', '우래옥']);
    },
  );

  it.each([
    ['라멘', SHIBUYA, ['一蘭', 'ラーメン篝']],
    ['ﾗｰﾒﾝ', GINZA, ['ラーメン篝', '一蘭']],
    ['김밥', MYEONGDONG, ['충무김밥집']],
    ['김밥'.normalize('NFD'), MYEONGDONG, ['충무김밥집']],
    ['寿司', SHIBUYA, ['回転寿司まる']],
    ['bun dau', HANOI, ['Bún đậu Cô Tuyến']],
    ['khao soi', BERLIN, ['ข้าวซอยแม่สาย']],
    ['パン', SHIBUYA, ['パン工房']],
    ['soba', SHIBUYA, ['そば処みつ']],
    ['쌀국수', HANOI, ['Phở Thìn']],
  ])('finds only the shops of %s', async (query, position, names) => {
    expect((await search(query, position)).names).toEqual(names);
  });

  it('returns the card of a recognised dish', async () => {
    expect((await search('cold noodles')).interpretation.dish).toMatchObject({
      names: { en: 'Naengmyeon', ko: '냉면', ja: '冷麺' },
      localName: '냉면',
      categoryId: 'noodles',
    });
  });

  it('returns translated names for a Korean dish', async () => {
    expect((await search('냉면')).items[0].nameTranslations.en).toMatch(/Naengmyeon/);
  });

  it('ignores unknown words beside a dish when no name has them', async () => {
    expect((await search('refreshing naengmyeon tonight')).names[0]).toBe('오장동냉면');
  });

  it('takes a double label as its category', async () => {
    expect((await search('치킨·닭 요리')).names).toEqual(['남산치킨', '교촌치킨']);
  });

  it('falls back to the category, with its card, when no place has the dish', async () => {
    expect((await search('udon')).interpretation.dish.id).toBe('noodles');
  });
});

describe('areas, addresses and diets', () => {
  it.each([
    ['ramen in Shibuya', 'shibuya', ['一蘭']],
    ['渋谷のラーメン', 'shibuya', ['一蘭']],
    ['홍대 치킨', 'hongdae', ['교촌치킨']],
    ['홍대치킨', 'hongdae', ['교촌치킨']],
    ['Hongdae', 'hongdae', ['교촌치킨']],
    ['ichiran shibuya', 'shibuya', ['一蘭']],
  ])('searches %s in its area', async (query, areaId, expectedNames) => {
    const { names, interpretation } = await search(query);
    expect([interpretation.area.id, names]).toEqual([areaId, expectedNames]);
  });

  it('lists the category in the area when the dish is only far from it', async () => {
    expect((await search('명동 야키소바')).names).toContain('오장동냉면');
  });

  it('takes 焼肉 in Korea as any barbecue', async () => {
    expect((await search('明洞 焼肉')).names).toEqual(['신서갈비']);
  });

  it('measures distance from the user, not from the area', async () => {
    expect((await search('ramen in Shibuya')).items[0].distanceM).toBeGreaterThan(1_000_000);
  });

  it.each([
    ['大阪王将', SHIBUYA],
    ['명동교자', MYEONGDONG],
  ])('takes %s as a name despite its area', async (name, position) => {
    const { names, interpretation } = await search(name, position);
    expect([names[0], interpretation.area]).toEqual([name, null]);
  });

  it.each([
    ['서울특별시 중구 명동10길 29', '명동교자'],
    ['명동10길', '명동교자'],
    ['渋谷区宇田川町13-8', '回転寿司まる'],
    ['성산동 치킨', '교촌치킨'],
    ['Seongsan-dong chicken', '교촌치킨'],
  ])('finds the place at %s', async (query, name) => {
    expect((await search(query)).names).toEqual([name]);
  });

  it('takes a diet from the data and never from the cuisine', async () => {
    const { names, interpretation } = await search('halal near me');
    expect([interpretation.diet, names]).toEqual(['halal', ['Kampungku']]);
  });

  it('counts a vegan place as vegetarian', async () => {
    expect((await search('채식')).names).toEqual(['Plant']);
  });

  it('never drops the diet to find a dish', async () => {
    expect((await search('halal ramen')).names).toEqual([]);
  });
});

describe('names', () => {
  it.each([
    'Myeongdong Kyoja',
    'myungdong gyoja',
    '명동 교자',
    'ㅁㄷㄱㅈ',
    '명동교ㅈ',
    '명동굦',
    'ミョンドンギョジャ',
  ])('finds 명동교자 first for %s', async (query) => {
    expect((await search(query)).names[0]).toBe('명동교자');
  });

  it.each([
    ['이치란', '一蘭'],
    ['ichi', '一蘭'],
    ['starbucks', '스타벅스'],
    ['スターバックス', '스타벅스'],
    ['우ㄹ', '우래옥'],
    ['ウレオク', '우래옥'],
    ['카페 레이어드', '레이어드안국'],
    ['Jungsik', '정식당'],
    ['세븐스프링스', '7 Springs'],
    ['아후리', 'AFURI'],
    ['ピザフォーピース', "Pizza 4P's"],
    ['Woo Lae Oak', '우래옥'],
    ['우래옥 본점', '우래옥'],
    ['ichiran ramen', '一蘭'],
    ['キョチョン', '교촌치킨'],
    ['Kyochon chicken', '교촌치킨'],
    ['แม่สาย', 'ข้าวซอยแม่สาย'],
  ])('finds %s as %s', async (query, name) => {
    expect((await search(query)).names[0]).toBe(name);
  });

  it.each([
    ['cafe layered', MYEONGDONG, '레이어드안국'],
    ['anthracite coffee', MYEONGDONG, '앤트러사이트커피로스터스'],
    ['downtowner burger', MYEONGDONG, '다운타우너'],
    ['knotted donut', MYEONGDONG, '노티드안국'],
    ['streamer coffee', SHIBUYA, 'ストリーマー'],
  ])('finds %s as a local sign transcribes it', async (query, position, name) => {
    expect((await search(query, position)).names[0]).toBe(name);
  });

  it('does not take a shop named for another dish as the name beside a dish', async () => {
    expect((await search('충무 냉면')).names).toEqual(['오장동냉면', '우래옥']);
  });

  it('searches worldwide without a position', async () => {
    expect((await search('ichiran', {})).names).toEqual(['一蘭']);
  });

  it.each([
    ['bibimbab', 'bibimbap', '고궁비빔밥'],
    ['bibimbpa', 'bibimbap', '고궁비빔밥'],
    ['スタバ', 'スターバックス', '스타벅스'],
    ['명동 스벅', '명동 스타벅스', '스타벅스'],
    ['naengmyoen', 'naengmyeon', '오장동냉면'],
    ['chiken', 'chicken', '남산치킨'],
    ['ichirna', 'ichiran', '一蘭'],
  ])('corrects %s to %s', async (query, correctedQuery, name) => {
    const { names, interpretation } = await search(query);
    expect([interpretation.correctedQuery, names[0]]).toEqual([correctedQuery, name]);
  });
});

describe('posts', () => {
  it.each([
    ['public', '감자탕', 'gamjatang', 1],
    ['private', '삼계탕', 'samgyetang', 0],
  ])(
    'finds a place by the dish of a post only when it is public: %s',
    async (visibility, dish, query, placeCount) => {
      const { id } = await createPlace(server, { nameOriginal: '단골' });
      await createPost(server, member, { places: [{ placeId: id }], dishes: [dish], visibility });
      expect((await search(query)).names).toHaveLength(placeCount);
    },
  );

  it('finds a place by a dish that the glossary lacks', async () => {
    const { id } = await createPlace(server, { nameOriginal: '골목' });
    await createPost(server, member, { places: [{ placeId: id }], dishes: ['Zwiebelkuchen'] });
    expect((await search('zwiebelkuchen')).names).toEqual(['골목']);
  });

  it('stops finding a tapped place when its post becomes private', async () => {
    const post = await createPost(server, member, { places: [{ name: 'Rooftop Zebra', ...MYEONGDONG }] });
    expect((await search('zebra')).names).toEqual(['Rooftop Zebra']);
    await member.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);
    expect((await search('zebra')).names).toEqual([]);
  });
});
