import { Problem } from '../../http/problem.js';

export function createDuplicateSpotProblem(): Problem {
  return new Problem({
    status: 409,
    code: 'spot_exists',
    detail: 'Another member has already shared the place with the crew.',
    message: {
      en: 'Another member has already shared this place.',
      ko: '다른 멤버가 이미 공유한 장소예요.',
      ja: 'このお店はほかのメンバーが共有済みです。',
    },
  });
}

export function createSpotLimitProblem(maxSpotCount: number): Problem {
  return new Problem({
    status: 409,
    code: 'spot_limit',
    detail: `The crew has reached its limit of ${maxSpotCount} spots.`,
    message: {
      en: `A crew can have ${maxSpotCount} spots. Remove one to share another.`,
      ko: `크루 맛집은 ${maxSpotCount}곳까지예요. 하나를 삭제한 뒤 공유해 주세요.`,
      ja: `スポットは${maxSpotCount}件までです。どれかを削除してから共有してください。`,
    },
  });
}
