label: Address
picker: choice
default: this_address
typed:
  target: 'esta dirección: {text}'
  english: 'this address: {text}'
items:
  this_address:
    target: esta dirección
    english: this address
