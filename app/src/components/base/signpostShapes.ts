/** The signpost in a 100 by 100 box. `scripts/build-icons.ts` draws the app icons from it. */
export const SIGNPOST_SHAPES = [
  {
    color: 'paleGreen',
    outline:
      'M50 2a6.5 6.5 0 0 1 4.5 11.2V88h9a4.5 4.5 0 0 1 0 9h-27a4.5 4.5 0 0 1 0-9h9V13.2A6.5 6.5 0 0 1 50 2z',
  },
  { color: 'white', outline: 'M30 20h51q2 0 3.5 1.5l8 8q2 2 0 4l-8 8Q83 43 81 43H30q-4 0-4-4V24q0-4 4-4z' },
  { color: 'gold', outline: 'M70 49H19q-2 0-3.5 1.5l-8 8q-2 2 0 4l8 8Q17 72 19 72h51q4 0 4-4V53q0-4-4-4z' },
] as const;
