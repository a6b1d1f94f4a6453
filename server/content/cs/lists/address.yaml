label: Address
picker: choice
default: this_address
typed:
  target: adresu {text}
  english: '{text}'
items:
  this_address:
    label: This address
    target: tuhle adresu
    english: this address
