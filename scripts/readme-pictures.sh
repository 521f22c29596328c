#!/bin/sh
# Makes the README's picture from the demo. Needs Chromium and ImageMagick.
set -e
cd "$(dirname "$0")/.."
npm run build -- app console
node e2e/readme-pictures.ts
montage .cache/readme/*.png -bordercolor '#E3DFD5' -border 2 -tile 4x -geometry +16+0 -background none \
  png:- | convert - +dither -colors 255 -strip png8:docs/screens.png
