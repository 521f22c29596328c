#!/bin/sh
# Makes the README's picture from the screenshots of `npm run test:e2e`. Needs ImageMagick.
set -e
cd "$(dirname "$0")/../.cache/screens"
montage en-filled-home-light-390.png en-filled-checkups-indicators-GLU-light-390.png \
  en-filled-comparison-light-390.png en-filled-missions-walk-light-390.png \
  -tile 4x -geometry +8+8 -background none -strip ../../docs/screens.png
