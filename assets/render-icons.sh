#!/bin/sh
# Renders the app icons and launch images of both platforms. Needs rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"

ios_directory=../ios/Quillstep/Images.xcassets
android_directory=../android/app/src/main/res

# The App Store rejects an icon that has an alpha channel.
rsvg-convert --width 1024 app-icon.svg | convert - -alpha off -strip "PNG24:$ios_directory/AppIcon.appiconset/AppIcon.png"

for scale in 2 3; do
  rsvg-convert --width $((96 * scale)) app-icon-rounded.svg >"$ios_directory/LaunchIcon.imageset/LaunchIcon@${scale}x.png"
done

for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  output_directory="$android_directory/mipmap-${density%:*}"
  dpi="${density#*:}"
  rsvg-convert --width $((48 * dpi / 160)) app-icon-rounded.svg >"$output_directory/ic_launcher.png"
  rsvg-convert --width $((108 * dpi / 160)) app-icon-foreground.svg >"$output_directory/ic_launcher_foreground.png"
done
