export const BRAND_COLOR = '#c2410c';

/** The app icon: a plate inside a pin. `x` and `y` position it within another SVG. */
export function Logo({ size, x, y }: { size: number; x?: number; y?: number }) {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="0 0 32 32"
      width={size}
      height={size}
      x={x}
      y={y}
      aria-hidden="true"
    >
      <rect width="32" height="32" rx="8" fill={BRAND_COLOR} />
      <path d="M16 27l-6-7.2a8.5 8.5 0 1 1 12 0z" fill="#fff" />
      <circle cx="16" cy="13.8" r="5.4" fill={BRAND_COLOR} />
      <circle cx="16" cy="13.8" r="3.3" fill="#fff" />
    </svg>
  );
}
