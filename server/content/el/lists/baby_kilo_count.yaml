label: Kilos
picker: stepper
default: '8'
items:
  '3':
    target: τρία κιλά
    english: three kilos
  '4':
    target: τέσσερα κιλά
    english: four kilos
  '5':
    target: πέντε κιλά
    english: five kilos
  '6':
    target: έξι κιλά
    english: six kilos
  '7':
    target: εφτά κιλά
    english: seven kilos
  '8':
    target: οχτώ κιλά
    english: eight kilos
  '9':
    target: εννιά κιλά
    english: nine kilos
  '10':
    target: δέκα κιλά
    english: ten kilos
  '11':
    target: έντεκα κιλά
    english: eleven kilos
  '12':
    target: δώδεκα κιλά
    english: twelve kilos
  '13':
    target: δεκατρία κιλά
    english: thirteen kilos
  '14':
    target: δεκατέσσερα κιλά
    english: fourteen kilos
  '15':
    target: δεκαπέντε κιλά
    english: fifteen kilos
  '16':
    target: δεκαέξι κιλά
    english: sixteen kilos
  '17':
    target: δεκαεφτά κιλά
    english: seventeen kilos
  '18':
    target: δεκαοχτώ κιλά
    english: eighteen kilos
  '19':
    target: δεκαεννιά κιλά
    english: nineteen kilos
  '20':
    target: είκοσι κιλά
    english: twenty kilos
