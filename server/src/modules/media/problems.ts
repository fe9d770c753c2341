import { Problem } from '../../http/problem.js';

export function createUnsupportedImageProblem(): Problem {
  return new Problem({
    status: 415,
    code: 'unsupported_image',
    detail: 'The file is not a complete JPEG, PNG or WebP image.',
    message: {
      en: "We can't read this photo. Choose a JPEG, PNG or WebP file.",
      ko: '사진을 읽을 수 없어요. JPEG, PNG, WebP 파일을 선택해 주세요.',
      ja: 'この写真は読み込めません。JPEG、PNG、WebP のファイルを選んでください。',
    },
  });
}

export function createPixelLimitProblem(maxPixelCount: number): Problem {
  return new Problem({
    status: 413,
    code: 'image_too_large',
    detail: `The image exceeds ${maxPixelCount} pixels.`,
    message: {
      en: "This photo's resolution is too high. Choose a smaller one.",
      ko: '사진 해상도가 너무 높아요. 더 작은 사진을 선택해 주세요.',
      ja: '写真の解像度が高すぎます。小さい写真を選んでください。',
    },
  });
}

export function createPhotoUnavailableProblem(photoKeys: string[]): Problem {
  return new Problem({
    status: 422,
    code: 'photo_unavailable',
    detail: `These keys have expired or were not uploaded by the caller: ${photoKeys.join(', ')}`,
    message: {
      en: 'A photo is no longer available. Add it again.',
      ko: '사용할 수 없는 사진이 있어요. 다시 추가해 주세요.',
      ja: '使用できない写真があります。もう一度追加してください。',
    },
    photoKeys,
  });
}
