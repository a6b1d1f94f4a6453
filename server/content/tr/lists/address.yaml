label: Address
picker: choice
default: istiklal_caddesi
typed:
  target: '{text}'
  english: '{text}'
items:
  istiklal_caddesi:
    label: İstiklal Caddesi
    target: İstiklal Caddesi
    english: İstiklal Caddesi
