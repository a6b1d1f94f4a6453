label: Size
picker: choice
default: medium
items:
  extra_small:
    label: Extra small
    target: Größe XS
    english: extra small
  small:
    label: Small
    target: Größe S
    english: small
  medium:
    label: Medium
    target: Größe M
    english: medium
  large:
    label: Large
    target: Größe L
    english: large
  extra_large:
    label: Extra large
    target: Größe XL
    english: extra large
  size_thirty_four:
    label: Size thirty-four
    target: Größe vierunddreißig
    english: size thirty-four
  size_thirty_six:
    label: Size thirty-six
    target: Größe sechsunddreißig
    english: size thirty-six
  size_thirty_eight:
    label: Size thirty-eight
    target: Größe achtunddreißig
    english: size thirty-eight
  size_forty:
    label: Size forty
    target: Größe vierzig
    english: size forty
  size_forty_two:
    label: Size forty-two
    target: Größe zweiundvierzig
    english: size forty-two
  size_forty_four:
    label: Size forty-four
    target: Größe vierundvierzig
    english: size forty-four
  size_forty_six:
    label: Size forty-six
    target: Größe sechsundvierzig
    english: size forty-six
  size_forty_eight:
    label: Size forty-eight
    target: Größe achtundvierzig
    english: size forty-eight
  size_fifty:
    label: Size fifty
    target: Größe fünfzig
    english: size fifty
  size_fifty_two:
    label: Size fifty-two
    target: Größe zweiundfünfzig
    english: size fifty-two
  size_fifty_four:
    label: Size fifty-four
    target: Größe vierundfünfzig
    english: size fifty-four
  size_fifty_six:
    label: Size fifty-six
    target: Größe sechsundfünfzig
    english: size fifty-six
