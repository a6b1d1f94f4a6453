label: Colour
picker: choice
default: black
wordCategories: [colour]
items:
  black:
    label: Black
    target: černou
    english: black
  white:
    label: White
    target: bílou
    english: white
  grey:
    label: Grey
    target: šedou
    english: grey
  red:
    label: Red
    target: červenou
    english: red
  blue:
    label: Blue
    target: modrou
    english: blue
  green:
    label: Green
    target: zelenou
    english: green
  yellow:
    label: Yellow
    target: žlutou
    english: yellow
  orange_colour:
    label: Orange
    target: oranžovou
    english: orange
  pink:
    label: Pink
    target: růžovou
    english: pink
  purple:
    label: Purple
    target: fialovou
    english: purple
  brown:
    label: Brown
    target: hnědou
    english: brown
  beige:
    label: Beige
    target: béžovou
    english: beige
