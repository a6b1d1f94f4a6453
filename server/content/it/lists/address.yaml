label: Address
picker: choice
default: this_address
typed:
  target: 'questo indirizzo: {text}'
  english: 'this address: {text}'
items:
  this_address:
    label: This address
    target: questo indirizzo
    english: this address
