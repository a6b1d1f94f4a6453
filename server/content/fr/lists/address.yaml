label: Address
picker: choice
default: this_address
typed:
  target: 'cette adresse : {text}'
  pronunciation: seht ah-drehs, {text}
  english: 'this address: {text}'
items:
  this_address:
    target: cette adresse
    pronunciation: seht ah-drehs
    english: this address
