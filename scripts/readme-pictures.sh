#!/bin/sh
# Makes the README's picture from the demo. Needs Chromium and ImageMagick.
set -e
cd "$(dirname "$0")/.."
npm run build -- app console
node e2e/readme-pictures.ts
montage .cache/readme/*.png -bordercolor '#E3DFD5' -border 2 -tile 4x -geometry 520x+12+0 -background none \
  -depth 8 -strip docs/screens.png
