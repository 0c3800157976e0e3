export const PICTURE_WIDTH = 640;
export const PICTURE_HEIGHT = 480;

export interface StudentPose {
  yawDegrees: number;
  areEyesClosed: boolean;
  /** 1 at an arm's length from the camera. */
  scale: number;
}

const HAIR_COLOR = '#2B1D18';

const DEFINITIONS = `<defs>
  <radialGradient id="wall" cx="15%" cy="35%" r="95%">
    <stop stop-color="#C9A877"/><stop offset=".5" stop-color="#6F7C78"/>
    <stop offset="1" stop-color="#3B4E58"/>
  </radialGradient>
  <radialGradient id="skin" cx="46%" cy="42%" r="62%">
    <stop stop-color="#F6D0B1"/><stop offset=".7" stop-color="#E8B48F"/>
    <stop offset="1" stop-color="#C98D69"/>
  </radialGradient>
  <filter id="shade" x="-100%" y="-100%" width="300%" height="300%">
    <feGaussianBlur stdDeviation="4"/>
  </filter>
  <path id="eye" d="M-17 2Q-10 -9 1 -8.5Q12 -8 18 0Q10 7 0 7Q-9 7 -17 2Z"/>
  <clipPath id="eye-clip"><use href="#eye"/></clipPath>
</defs>`;

const ROOM = `
  <rect width="640" height="480" fill="url(#wall)"/>
  <rect x="470" y="50" width="140" height="190" rx="10" fill="#16233B" stroke="#D9D2C0" stroke-width="7"/>
  <path d="M540 50v190M470 145h140" stroke="#D9D2C0" stroke-width="4"/>
  <path d="M582 76a17 17 0 1 0 11 27a19 19 0 0 1 -11 -27" fill="#F7EFC8"/>
  <path d="M62 440V270L88 190" fill="none" stroke="#27343B" stroke-width="8" stroke-linejoin="round"/>
  <circle cx="104" cy="192" r="16" fill="#FFF3C4"/>
  <path d="M58 204L82 142L108 136L150 180Z" fill="#27343B"/>`;

const DESK = `
  <rect y="430" width="640" height="50" fill="#8A5E3C"/>
  <path d="M170 480L196 428Q262 412 320 434Q378 412 444 428L470 480Z" fill="#F6F1E4"/>
  <path d="M320 434v46M212 444q48 -10 92 6M204 462q52 -10 100 6M428 444q-48 -10 -92 6M436 462q-52 -10 -100 6"
    fill="none" stroke="#C5BDA8" stroke-width="3" stroke-linecap="round"/>`;

const OPEN_EYE = `
  <use href="#eye" fill="#F7F1EA"/>
  <g clip-path="url(#eye-clip)">
    <circle cy="-1" r="8" fill="#4A2C1A"/><circle cy="-1" r="3.5" fill="#120A06"/>
    <circle cx="2.5" cy="-3.5" r="1.6" fill="#FFF"/>
  </g>
  <path d="M-17 2Q-10 -9 1 -8.5Q12 -8 19 0" fill="none" stroke="${HAIR_COLOR}" stroke-width="2.4"/>`;

const CLOSED_EYE = `
  <ellipse cy="-1" rx="16" ry="7" fill="#EDBC99"/>
  <path d="M-17 2Q0 11 18 2" fill="none" stroke="${HAIR_COLOR}" stroke-width="2.4"/>`;

const NOSE = `
  <path d="M9 -40Q10 -16 17 0L0 9L-15 2L6 -2Z" fill="#B97855" opacity=".6" filter="url(#shade)"/>
  <path d="M-15 -5Q-20 4 -11 5Q-6 3 -3 7H3Q6 3 11 5Q20 4 15 -5" fill="none" stroke="#A5654A" stroke-width="2"/>`;

const MOUTH = `
  <path d="M-27 -1Q-12 -8 -5 -7L0 -5.5L5 -7Q12 -8 27 -1Q14 13 0 13Q-14 13 -27 -1Z" fill="#C9716A"/>
  <path d="M-28 -2Q0 6 28 -2" fill="none" stroke="#7D3733" stroke-width="2"/>`;

/** Returns the head, centred between the eyes. */
function createHead({ yawDegrees, areEyesClosed }: StudentPose): string {
  const yawRadians = (yawDegrees * Math.PI) / 180;
  const sine = Math.sin(yawRadians);

  /** Projects a feature at `depth` pixels in front of the head's axis; mirrors it if `x` < 0. */
  function projectFeature(feature: string, x: number, y: number, depth: number) {
    const projectedX = x * Math.cos(yawRadians) + depth * sine;
    const scaleX = Math.cos(yawRadians + x / 160) * (x < 0 ? -1 : 1);
    return `<g transform="translate(${projectedX} ${y}) scale(${scaleX} 1)">${feature}</g>`;
  }
  function projectPair(feature: string, x: number, y: number, depth: number) {
    return projectFeature(feature, -x, y, depth) + projectFeature(feature, x, y, depth);
  }

  const eyeWithBrow = `
    <ellipse cy="-4" rx="21" ry="12" fill="#B97855" opacity=".45" filter="url(#shade)"/>
    <path d="M-19 -20Q2 -31 23 -19" fill="none" stroke="${HAIR_COLOR}" stroke-width="5"/>
    ${areEyesClosed ? CLOSED_EYE : OPEN_EYE}`;
  const chinX = 62 * sine;

  return `
    <ellipse cx="${-26 * sine}" cy="-30" rx="94" ry="98" fill="${HAIR_COLOR}"/>
    ${projectPair('<ellipse rx="13" ry="23" fill="#D9A07C"/>', 82, 16, -26)}
    <path d="M-80 -20C-80 -125 80 -125 80 -20C82 60 ${chinX + 42} 116 ${chinX} 116C${chinX - 42} 116 -82 70 -80 -20Z" fill="url(#skin)"/>
    ${projectPair('<ellipse rx="16" ry="10" fill="#EE8F80" opacity=".3" filter="url(#shade)"/>', 46, 38, 48)}
    ${projectPair(eyeWithBrow, 36, 0, 54)}
    ${projectFeature(NOSE, 0, 40, 88)}
    ${projectFeature(MOUTH, 0, 74, 70)}
    <path d="M-83 -4C-104 -150 104 -150 83 -4Q74 -50 ${chinX + 24} -76Q-24 -44 -70 -48Z" fill="${HAIR_COLOR}"/>`;
}

function createStudent(pose: StudentPose): string {
  return `<g transform="translate(320 432) scale(${pose.scale}) translate(0 -232)">
    <path d="M-170 260Q-166 162 -48 146H48Q166 162 170 260Z" fill="#0F8A68"/>
    <path d="M-38 70V146Q0 186 38 146V70Z" fill="#CF9672"/>
    <path d="M-44 146Q0 194 44 146" fill="none" stroke="#0A6B50" stroke-width="10"/>
    ${createHead(pose)}
  </g>`;
}

/**
 * Returns an SVG document of a desk, with a student unless `pose` is null. The face has natural
 * proportions and shading, so that the real face model measures it too.
 */
export function createIllustration(pose: StudentPose | null): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}" stroke-linecap="round">
    ${DEFINITIONS}${ROOM}${pose ? createStudent(pose) : ''}${DESK}
  </svg>`;
}
