label: Kilos
picker: stepper
default: '15'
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
  '21':
    target: είκοσι ένα κιλά
    english: twenty-one kilos
  '22':
    target: είκοσι δύο κιλά
    english: twenty-two kilos
  '23':
    target: είκοσι τρία κιλά
    english: twenty-three kilos
  '24':
    target: είκοσι τέσσερα κιλά
    english: twenty-four kilos
  '25':
    target: είκοσι πέντε κιλά
    english: twenty-five kilos
  '26':
    target: είκοσι έξι κιλά
    english: twenty-six kilos
  '27':
    target: είκοσι εφτά κιλά
    english: twenty-seven kilos
  '28':
    target: είκοσι οχτώ κιλά
    english: twenty-eight kilos
  '29':
    target: είκοσι εννιά κιλά
    english: twenty-nine kilos
  '30':
    target: τριάντα κιλά
    english: thirty kilos
  '31':
    target: τριάντα ένα κιλά
    english: thirty-one kilos
  '32':
    target: τριάντα δύο κιλά
    english: thirty-two kilos
  '33':
    target: τριάντα τρία κιλά
    english: thirty-three kilos
  '34':
    target: τριάντα τέσσερα κιλά
    english: thirty-four kilos
  '35':
    target: τριάντα πέντε κιλά
    english: thirty-five kilos
  '36':
    target: τριάντα έξι κιλά
    english: thirty-six kilos
  '37':
    target: τριάντα εφτά κιλά
    english: thirty-seven kilos
  '38':
    target: τριάντα οχτώ κιλά
    english: thirty-eight kilos
  '39':
    target: τριάντα εννιά κιλά
    english: thirty-nine kilos
  '40':
    target: σαράντα κιλά
    english: forty kilos
  '41':
    target: σαράντα ένα κιλά
    english: forty-one kilos
  '42':
    target: σαράντα δύο κιλά
    english: forty-two kilos
  '43':
    target: σαράντα τρία κιλά
    english: forty-three kilos
  '44':
    target: σαράντα τέσσερα κιλά
    english: forty-four kilos
  '45':
    target: σαράντα πέντε κιλά
    english: forty-five kilos
  '46':
    target: σαράντα έξι κιλά
    english: forty-six kilos
  '47':
    target: σαράντα εφτά κιλά
    english: forty-seven kilos
  '48':
    target: σαράντα οχτώ κιλά
    english: forty-eight kilos
  '49':
    target: σαράντα εννιά κιλά
    english: forty-nine kilos
  '50':
    target: πενήντα κιλά
    english: fifty kilos
  '51':
    target: πενήντα ένα κιλά
    english: fifty-one kilos
  '52':
    target: πενήντα δύο κιλά
    english: fifty-two kilos
  '53':
    target: πενήντα τρία κιλά
    english: fifty-three kilos
  '54':
    target: πενήντα τέσσερα κιλά
    english: fifty-four kilos
  '55':
    target: πενήντα πέντε κιλά
    english: fifty-five kilos
  '56':
    target: πενήντα έξι κιλά
    english: fifty-six kilos
  '57':
    target: πενήντα εφτά κιλά
    english: fifty-seven kilos
  '58':
    target: πενήντα οχτώ κιλά
    english: fifty-eight kilos
  '59':
    target: πενήντα εννιά κιλά
    english: fifty-nine kilos
  '60':
    target: εξήντα κιλά
    english: sixty kilos
