#!/bin/sh
# Renders the PNG icons of both native projects from assets/icon.svg. Needs rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")/.."

# Arguments: size in pixels, corner radius as a percentage of the size, output path.
render_rounded_icon() {
  radius=$((1024 * $2 / 100))
  rsvg-convert --width 1024 assets/icon.svg |
    convert - -alpha set \( -size 1024x1024 xc:none -draw "roundrectangle 0,0 1023,1023 $radius,$radius" \) \
      -compose DstIn -composite -resize "$1x$1" -strip "PNG32:$3"
}

catalog=ios/Plomada/Images.xcassets
# The App Store refuses an icon with an alpha channel.
rsvg-convert --width 1024 assets/icon.svg | convert - -strip "PNG24:$catalog/AppIcon.appiconset/AppIcon.png"
for scale in 2 3; do
  render_rounded_icon $((96 * scale)) 22 "$catalog/LaunchIcon.imageset/LaunchIcon@${scale}x.png"
done

# Android 7 only: later versions use the vector drawables.
for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  directory="android/app/src/main/res/mipmap-${entry%:*}"
  render_rounded_icon "${entry#*:}" 22 "$directory/ic_launcher.png"
  render_rounded_icon "${entry#*:}" 50 "$directory/ic_launcher_round.png"
done
