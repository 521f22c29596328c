import type { InterestGroup } from '@campus/domain/accounts';
import * as shapes from './shapes.ts';

const { arrow, at, bowl, box, clock, disc, moon, mug, path, person, sitter, sun, walker } = shapes;

const ground = path('M36 104h248', 'faint');

/** One for each lesson, in its group's order. They hold no words, so one serves both languages. */
export const pictures: Record<InterestGroup, string[][]> = {
  weight: [
    [
      path('M36 64h248'),
      ...[-16, 14, -28, 22, 12, -14, 28, -22, 16, -12].map((swing, day) =>
        disc(48 + 25 * day, 64 + swing, 5),
      ),
    ],
    [
      disc(160, 64, 50),
      path('M157 24a40 40 0 0 0 0 80z', 'soft'),
      path('M164 24a40 40 0 0 1 36 36h-36z', 'blue'),
      path('M200 68a40 40 0 0 1-36 36V68z'),
      path('M82 26v78M72 26v18a10 10 0 0 0 20 0V26M234 24l3 80M250 24l-4 80'),
    ],
    [
      box(58, 22, 16, 84),
      path('M58 36h8m-8 14h5m-5 14h8m-8 14h5m-5 14h8'),
      at(108, 65, shapes.stander),
      box(150, 52, 52, 52, 'blue'),
      path('M162 76a14 14 0 0 1 28 0zm14 0 5-8', 'paper'),
      at(252, 70, shapes.heart, 0.9),
    ],
    [
      ...[70, 160, 250].map((x) => at(x, 88, bowl, 0.8)),
      path('M56 48a14 14 0 0 1 28 0m-36 0h44M70 26v-5M54 32l-4-4M86 32l4-4', 'paper'),
      at(160, 34, sun, 0.65),
      at(250, 38, moon, 0.55),
    ],
  ],
  bloodPressure: [
    [
      at(66, 64, shapes.heart, 1.15),
      path('M122 32h164M122 96h164', 'faint'),
      path(`M124 94${'c8 0 6-60 15-60s8 34 17 34 8 26 21 26'.repeat(3)}`),
    ],
    [
      ground,
      at(66, 52, clock, 0.7),
      at(146, 64, sitter),
      path('M156 67h92m-10 0v37M143 58q30-22 57 0'),
      box(134, 50, 12, 12, 'blue'),
      box(200, 39, 36, 28),
      box(207, 46, 22, 11, 'soft'),
    ],
    [
      at(118, 70, bowl, 1.3),
      path('M104 32q-5-6 0-12m14 9q-5-6 0-12m14 15q-5-6 0-12'),
      path('M206 54h30l7 52h-44z', 'paper'),
      path('M206 54a15 17 0 0 1 30 0z', 'blue'),
      ...[212, 221, 230].map((x) => disc(x, x === 221 ? 82 : 92, 2, 'solid')),
    ],
    [walker, mug(0.5), moon, bowl].flatMap((thing, index) => [
      at(61 + 66 * index, 46, thing, 0.65),
      path(`M${39 + 66 * index} 98h44`),
      disc((index % 2 ? 48 : 74) + 66 * index, 98, 7),
    ]),
  ],
  bloodSugar: [
    [
      at(66, 64, shapes.drop, 1.1),
      path('M122 66h164', 'faint'),
      path('M124 88h16c14 0 12-52 24-52s12 46 26 46 10-36 22-36 12 40 24 40 10-46 22-46 12 48 26 48'),
      disc(128, 88, 6, 'soft'),
    ],
    [
      path('M84 22h36l6 10v66l-6 8H84l-6-8V32z', 'blue'),
      path('M78 32h48M78 98h48M78 72q12-16 24-6t24-8'),
      path('M146 59h18m-18 10h18'),
      ...[186, 209, 232].flatMap((x) => [32, 55, 78].map((y) => box(x, y, 18, 18))),
    ],
    [
      path('M40 102C70 102 76 22 102 22s34 80 76 80z', 'paper'),
      path('M40 102c46 0 62-38 106-38s72 38 134 38z', 'soft'),
    ],
    [ground, at(70, 78, bowl, 0.85), at(124, 76, arrow), at(180, 64, walker), at(250, 64, shapes.tree)],
  ],
  sleepStress: [
    [
      at(66, 64, moon, 0.9),
      path('M140 96l-7 10m47-10 7 10M124 40l16-14m56 14-16-14'),
      at(160, 66, clock, 1.25),
      at(254, 64, sun),
    ],
    [
      ...[1, 0.5, 0.25].map((share, index) => at(68 + 88 * index, 84, mug(share))),
      at(68, 32, sun, 0.55),
      path('M100 32h116', 'faint'),
      at(244, 32, moon, 0.5),
    ],
    [
      path('M40 98 136 30 280 98'),
      ...[1, 2, 3, 4].map((count) => disc(40 + 24 * count, 98 - 17 * count, 4 + 2 * count, 'blue')),
      ...[1, 2, 3, 4, 5, 6].map((count) => disc(136 + 24 * count, 30 + (68 * count) / 6, 11 - count, 'soft')),
    ],
    [
      at(70, 70, person, 1.1),
      at(250, 70, person, 1.1),
      path('M112 20h52q8 0 8 8v16q0 8-8 8h-46l-14 10V28q0-8 8-8', 'paper'),
      ...[126, 138, 150].map((x) => disc(x, 36, 2.5, 'solid')),
      path('M208 62h-46q-8 0-8 8v18q0 8 8 8h40l14 10V70q0-8-8-8', 'paper'),
      at(185, 78, shapes.heart, 0.35),
    ],
  ],
  activity: [
    [
      at(64, 64, walker),
      ...[52, 66, 10, 52, 44, 78, 10].map((minutes, day) =>
        box(116 + 25 * day, 104 - minutes, 16, minutes, minutes > 10 ? 'soft' : 'paper'),
      ),
    ],
    [
      ground,
      at(76, 64, shapes.chair),
      path('M104 46 90 70l20 12-6 22h8M102 50h28'),
      disc(109, 37, 9),
      box(262, 20, 12, 84, 'soft'),
      path('M204 104h-8l40-58m-3 5 13 10 15-12'),
      disc(241, 37, 9),
    ],
    [
      at(82, 50, sitter, 0.8),
      at(160, 50, walker, 0.8),
      at(240, 50, sitter, 0.8),
      box(36, 96, 102, 12),
      box(145, 96, 30, 12, 'soft'),
      box(182, 96, 102, 12),
    ],
    [
      at(60, 64, clock),
      at(113, 64, arrow),
      at(160, 64, walker),
      at(208, 64, arrow),
      at(260, 64, shapes.tick),
    ],
  ],
};
