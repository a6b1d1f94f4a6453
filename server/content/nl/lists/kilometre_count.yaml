label: Kilometres
picker: stepper
default: '20'
items:
  '5':
    target: vijf kilometer
    english: five kilometres
  '10':
    target: tien kilometer
    english: ten kilometres
  '15':
    target: vijftien kilometer
    english: 15 kilometres
  '20':
    target: twintig kilometer
    english: 20 kilometres
  '30':
    target: dertig kilometer
    english: 30 kilometres
  '40':
    target: veertig kilometer
    english: 40 kilometres
  '50':
    target: vijftig kilometer
    english: 50 kilometres
  '60':
    target: zestig kilometer
    english: 60 kilometres
