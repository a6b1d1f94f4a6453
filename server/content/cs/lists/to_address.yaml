label: Address
picker: choice
default: this_address
typed:
  target: na adresu {text}
  english: to {text}
items:
  this_address:
    label: This address
    target: na tuhle adresu
    english: to this address
