import { clamp } from 'es-toolkit';

function toHex(channel: number): string {
  return clamp(Math.round(channel), 0, 255).toString(16).padStart(2, '0');
}

/** The `#rrggbb` colour that lies `share` of the way from one to the other. */
export function mix(from: string, to: string, share: number): string {
  const channel = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map(at => channel(from, at) * (1 - share) + channel(to, at) * share);
  return `#${mixed.map(toHex).join('')}`;
}

export function lighten(color: string, share: number): string {
  return mix(color, '#ffffff', share);
}

export function darken(color: string, share: number): string {
  return mix(color, '#0c0818', share);
}

export function fade(color: string, opacity: number): string {
  return color + toHex(opacity * 255);
}
