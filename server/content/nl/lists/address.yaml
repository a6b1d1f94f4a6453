label: Address
picker: choice
default: this_address
typed:
  target: '{text}'
  english: '{text}'
items:
  this_address:
    label: This address
    target: dit adres
    english: this address
