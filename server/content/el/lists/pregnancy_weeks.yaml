label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: τεσσάρων εβδομάδων
    english: four weeks
  '5':
    target: πέντε εβδομάδων
    english: five weeks
  '6':
    target: έξι εβδομάδων
    english: six weeks
  '7':
    target: εφτά εβδομάδων
    english: seven weeks
  '8':
    target: οχτώ εβδομάδων
    english: eight weeks
  '9':
    target: εννιά εβδομάδων
    english: nine weeks
  '10':
    target: δέκα εβδομάδων
    english: ten weeks
  '11':
    target: έντεκα εβδομάδων
    english: eleven weeks
  '12':
    target: δώδεκα εβδομάδων
    english: twelve weeks
  '13':
    target: δεκατριών εβδομάδων
    english: thirteen weeks
  '14':
    target: δεκατεσσάρων εβδομάδων
    english: fourteen weeks
  '15':
    target: δεκαπέντε εβδομάδων
    english: fifteen weeks
  '16':
    target: δεκαέξι εβδομάδων
    english: sixteen weeks
  '17':
    target: δεκαεφτά εβδομάδων
    english: seventeen weeks
  '18':
    target: δεκαοχτώ εβδομάδων
    english: eighteen weeks
  '19':
    target: δεκαεννιά εβδομάδων
    english: nineteen weeks
  '20':
    target: είκοσι εβδομάδων
    english: twenty weeks
  '21':
    target: είκοσι μίας εβδομάδων
    english: twenty-one weeks
  '22':
    target: είκοσι δύο εβδομάδων
    english: twenty-two weeks
  '23':
    target: είκοσι τριών εβδομάδων
    english: twenty-three weeks
  '24':
    target: είκοσι τεσσάρων εβδομάδων
    english: twenty-four weeks
  '25':
    target: είκοσι πέντε εβδομάδων
    english: twenty-five weeks
  '26':
    target: είκοσι έξι εβδομάδων
    english: twenty-six weeks
  '27':
    target: είκοσι εφτά εβδομάδων
    english: twenty-seven weeks
  '28':
    target: είκοσι οχτώ εβδομάδων
    english: twenty-eight weeks
  '29':
    target: είκοσι εννιά εβδομάδων
    english: twenty-nine weeks
  '30':
    target: τριάντα εβδομάδων
    english: thirty weeks
  '31':
    target: τριάντα μίας εβδομάδων
    english: thirty-one weeks
  '32':
    target: τριάντα δύο εβδομάδων
    english: thirty-two weeks
  '33':
    target: τριάντα τριών εβδομάδων
    english: thirty-three weeks
  '34':
    target: τριάντα τεσσάρων εβδομάδων
    english: thirty-four weeks
  '35':
    target: τριάντα πέντε εβδομάδων
    english: thirty-five weeks
  '36':
    target: τριάντα έξι εβδομάδων
    english: thirty-six weeks
  '37':
    target: τριάντα εφτά εβδομάδων
    english: thirty-seven weeks
  '38':
    target: τριάντα οχτώ εβδομάδων
    english: thirty-eight weeks
  '39':
    target: τριάντα εννιά εβδομάδων
    english: thirty-nine weeks
  '40':
    target: σαράντα εβδομάδων
    english: forty weeks
  '41':
    target: σαράντα μίας εβδομάδων
    english: forty-one weeks
  '42':
    target: σαράντα δύο εβδομάδων
    english: forty-two weeks
