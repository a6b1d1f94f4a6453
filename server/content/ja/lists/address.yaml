label: Address
picker: choice
default: this_address
typed:
  target: '{text}'
  pronunciation: '{text}'
  english: '{text}'
items:
  this_address:
    target: この住所
    pronunciation: kono jūsho
    english: this address
