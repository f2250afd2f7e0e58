// Draws mobile/assets. Run it by hand after changing the mark: node scripts/draw-icons.mjs
import { Buffer } from 'node:buffer';
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ASSETS = new URL('../mobile/assets/', import.meta.url);

/** A map pin that holds a clock, white on nothing, centred in a square of 100. */
const MARK = `
  <path fill="white" fill-rule="evenodd" d="
    M50 4a35 35 0 0 1 35 35c0 20-20 41-31.5 54.4a4.6 4.6 0 0 1-7 0C35 80 15 59 15 39A35 35 0 0 1 50 4z
    M50 14.5a24.5 24.5 0 1 0 0 49a24.5 24.5 0 0 0 0-49z"/>
  <path d="M50 24v15.5l11 7" fill="none" stroke="white" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>`;

/** @param {number} radius */
const ground = (radius) => `
  <linearGradient id="green" x2="1" y2="1"><stop stop-color="#2A6E3F"/><stop offset="1" stop-color="#2E8436"/></linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#green)"/>`;

const PICTURES = [
  { name: 'app-icon', pixels: 1024, scale: 0.7, behind: ground(0) },
  { name: 'icon', pixels: 192, scale: 0.7, behind: ground(22) },
  { name: 'favicon', pixels: 48, scale: 0.82, behind: ground(22) },
  // Android crops these two to a circle of about 60%.
  { name: 'adaptive-icon', pixels: 1024, scale: 0.5, behind: '' },
  { name: 'splash', pixels: 640, scale: 0.9, behind: '' },
  { name: 'notification-icon', pixels: 96, scale: 0.95, behind: '' },
];

mkdirSync(ASSETS, { recursive: true });
for (const { name, pixels, scale, behind } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">
    ${behind}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(fileURLToPath(new URL(`${name}.png`, ASSETS)));
}
