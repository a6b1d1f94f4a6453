label: Stop
picker: choice
default: coimbra
typed:
  target: em {text}
  english: at {text}
items:
  lisbon:
    label: Lisbon
    target: em Lisboa
    english: at Lisbon
  porto:
    label: Porto
    target: no Porto
    english: at Porto
  coimbra:
    label: Coimbra
    target: em Coimbra
    english: at Coimbra
  braga:
    label: Braga
    target: em Braga
    english: at Braga
  faro:
    label: Faro
    target: em Faro
    english: at Faro
  aveiro:
    label: Aveiro
    target: em Aveiro
    english: at Aveiro
  evora:
    label: Évora
    target: em Évora
    english: at Évora
  sintra:
    label: Sintra
    target: em Sintra
    english: at Sintra
  cascais:
    label: Cascais
    target: em Cascais
    english: at Cascais
  guimaraes:
    label: Guimarães
    target: em Guimarães
    english: at Guimarães
  lagos:
    label: Lagos
    target: em Lagos
    english: at Lagos
  tomar:
    label: Tomar
    target: em Tomar
    english: at Tomar
  albufeira:
    label: Albufeira
    target: em Albufeira
    english: at Albufeira
  portimao:
    label: Portimão
    target: em Portimão
    english: at Portimão
  tavira:
    label: Tavira
    target: em Tavira
    english: at Tavira
  olhao:
    label: Olhão
    target: em Olhão
    english: at Olhão
  silves:
    label: Silves
    target: em Silves
    english: at Silves
  loule:
    label: Loulé
    target: em Loulé
    english: at Loulé
  vila_real_de_santo_antonio:
    label: Vila Real de Santo António
    target: em Vila Real de Santo António
    english: at Vila Real de Santo António
  setubal:
    label: Setúbal
    target: em Setúbal
    english: at Setúbal
  beja:
    label: Beja
    target: em Beja
    english: at Beja
  elvas:
    label: Elvas
    target: em Elvas
    english: at Elvas
  santarem:
    label: Santarém
    target: em Santarém
    english: at Santarém
  entroncamento:
    label: Entroncamento
    target: no Entroncamento
    english: at Entroncamento
  leiria:
    label: Leiria
    target: em Leiria
    english: at Leiria
  obidos:
    label: Óbidos
    target: em Óbidos
    english: at Óbidos
  caldas_da_rainha:
    label: Caldas da Rainha
    target: nas Caldas da Rainha
    english: at Caldas da Rainha
  figueira_da_foz:
    label: Figueira da Foz
    target: na Figueira da Foz
    english: at Figueira da Foz
  castelo_branco:
    label: Castelo Branco
    target: em Castelo Branco
    english: at Castelo Branco
  covilha:
    label: Covilhã
    target: na Covilhã
    english: at Covilhã
  guarda:
    label: Guarda
    target: na Guarda
    english: at Guarda
  espinho:
    label: Espinho
    target: em Espinho
    english: at Espinho
  ovar:
    label: Ovar
    target: em Ovar
    english: at Ovar
  vila_nova_de_gaia:
    label: Vila Nova de Gaia
    target: em Vila Nova de Gaia
    english: at Vila Nova de Gaia
  viana_do_castelo:
    label: Viana do Castelo
    target: em Viana do Castelo
    english: at Viana do Castelo
  barcelos:
    label: Barcelos
    target: em Barcelos
    english: at Barcelos
  valenca:
    label: Valença
    target: em Valença
    english: at Valença
  regua:
    label: Régua
    target: na Régua
    english: at Régua
  pinhao:
    label: Pinhão
    target: no Pinhão
    english: at Pinhão
  estoril:
    label: Estoril
    target: no Estoril
    english: at Estoril
  belem:
    label: Belém
    target: em Belém
    english: at Belém
  queluz:
    label: Queluz
    target: em Queluz
    english: at Queluz
  vigo:
    label: Vigo
    target: em Vigo
    english: at Vigo
