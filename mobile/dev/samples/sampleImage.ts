export const SAMPLE_IMAGE = { localUri: 'sample-river.jpg', width: 1200, height: 720 };

/** A tiered temple tower, 300 units tall, that stands on the origin. */
const TOWER_PATH =
  'M-92 0v-24h16v-22h14v-22h12v-22h10L-20-170h-5v-12h8v-58Q-16-268-2-274L0-300 2-274Q16-268 17-240v58h8v12h-5L40-90h10v22h12v22h14v22h16V0z';

const SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="${SAMPLE_IMAGE.width}" height="${SAMPLE_IMAGE.height}">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#6f8fc4"/><stop offset=".6" stop-color="#f3b79a"/><stop offset="1" stop-color="#ffdc9e"/>
    </linearGradient>
    <linearGradient id="river" x2="0" y2="1">
      <stop stop-color="#d9a48e"/><stop offset="1" stop-color="#3f5f8c"/>
    </linearGradient>
    <path id="tower" d="${TOWER_PATH}"/>
    <g id="temple" fill="#4a3757">
      <use href="#tower" transform="translate(450) scale(1.35)"/>
      <use href="#tower" transform="translate(270) scale(.62)"/>
      <use href="#tower" transform="translate(630) scale(.62)"/>
      <path d="M0 0v-34q40-34 80-6q50-36 100 6v14h540l30-36h90l30 36h150q40-40 84-12q50-34 96-4V0z"/>
    </g>
  </defs>
  <rect width="1200" height="500" fill="url(#sky)"/>
  <circle cx="900" cy="350" r="120" fill="#fff3d0" opacity=".25"/>
  <circle cx="900" cy="350" r="68" fill="#fff3d0"/>
  <rect y="500" width="1200" height="220" fill="url(#river)"/>
  <use href="#temple" transform="translate(0 500)"/>
  <use href="#temple" transform="translate(0 500) scale(1 -.45)" opacity=".25"/>
  <path d="M820 530h160M845 556h110M865 582h70M885 608h30" stroke="#fff3d0" stroke-width="7" stroke-linecap="round" opacity=".7"/>
  <path d="M560 636h40v-26h-10l8-10h92l8 10h-10v26h40l44-24-30 46H578zM606 610v26h76v-26z" fill="#2d2540"/>
</svg>`;

/** Draws a riverside temple at sunset, and returns it as JPEG bytes. */
export async function drawSampleImage(): Promise<ArrayBuffer> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(SVG)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(SAMPLE_IMAGE.width, SAMPLE_IMAGE.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return blob.arrayBuffer();
}
