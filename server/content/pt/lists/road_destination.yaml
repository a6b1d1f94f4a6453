label: To
picker: choice
default: lisbon
typed:
  target: para {text}
  english: to {text}
items:
  lisbon:
    label: Lisbon
    target: para Lisboa
    english: to Lisbon
  porto:
    label: Porto
    target: para o Porto
    english: to Porto
  coimbra:
    label: Coimbra
    target: para Coimbra
    english: to Coimbra
  braga:
    label: Braga
    target: para Braga
    english: to Braga
  faro:
    label: Faro
    target: para Faro
    english: to Faro
  aveiro:
    label: Aveiro
    target: para Aveiro
    english: to Aveiro
  evora:
    label: Évora
    target: para Évora
    english: to Évora
  sintra:
    label: Sintra
    target: para Sintra
    english: to Sintra
  cascais:
    label: Cascais
    target: para Cascais
    english: to Cascais
  guimaraes:
    label: Guimarães
    target: para Guimarães
    english: to Guimarães
  lagos:
    label: Lagos
    target: para Lagos
    english: to Lagos
  tomar:
    label: Tomar
    target: para Tomar
    english: to Tomar
  albufeira:
    label: Albufeira
    target: para Albufeira
    english: to Albufeira
  portimao:
    label: Portimão
    target: para Portimão
    english: to Portimão
  tavira:
    label: Tavira
    target: para Tavira
    english: to Tavira
  olhao:
    label: Olhão
    target: para Olhão
    english: to Olhão
  silves:
    label: Silves
    target: para Silves
    english: to Silves
  loule:
    label: Loulé
    target: para Loulé
    english: to Loulé
  vila_real_de_santo_antonio:
    label: Vila Real de Santo António
    target: para Vila Real de Santo António
    english: to Vila Real de Santo António
  setubal:
    label: Setúbal
    target: para Setúbal
    english: to Setúbal
  beja:
    label: Beja
    target: para Beja
    english: to Beja
  elvas:
    label: Elvas
    target: para Elvas
    english: to Elvas
  santarem:
    label: Santarém
    target: para Santarém
    english: to Santarém
  entroncamento:
    label: Entroncamento
    target: para o Entroncamento
    english: to Entroncamento
  leiria:
    label: Leiria
    target: para Leiria
    english: to Leiria
  obidos:
    label: Óbidos
    target: para Óbidos
    english: to Óbidos
  caldas_da_rainha:
    label: Caldas da Rainha
    target: para as Caldas da Rainha
    english: to Caldas da Rainha
  figueira_da_foz:
    label: Figueira da Foz
    target: para a Figueira da Foz
    english: to Figueira da Foz
  castelo_branco:
    label: Castelo Branco
    target: para Castelo Branco
    english: to Castelo Branco
  covilha:
    label: Covilhã
    target: para a Covilhã
    english: to Covilhã
  guarda:
    label: Guarda
    target: para a Guarda
    english: to Guarda
  espinho:
    label: Espinho
    target: para Espinho
    english: to Espinho
  ovar:
    label: Ovar
    target: para Ovar
    english: to Ovar
  vila_nova_de_gaia:
    label: Vila Nova de Gaia
    target: para Vila Nova de Gaia
    english: to Vila Nova de Gaia
  viana_do_castelo:
    label: Viana do Castelo
    target: para Viana do Castelo
    english: to Viana do Castelo
  barcelos:
    label: Barcelos
    target: para Barcelos
    english: to Barcelos
  valenca:
    label: Valença
    target: para Valença
    english: to Valença
  regua:
    label: Régua
    target: para a Régua
    english: to Régua
  pinhao:
    label: Pinhão
    target: para o Pinhão
    english: to Pinhão
  estoril:
    label: Estoril
    target: para o Estoril
    english: to Estoril
  belem:
    label: Belém
    target: para Belém
    english: to Belém
  queluz:
    label: Queluz
    target: para Queluz
    english: to Queluz
  vigo:
    label: Vigo
    target: para Vigo
    english: to Vigo
  fatima:
    label: Fátima
    target: para Fátima
    english: to Fátima
  nazare:
    label: Nazaré
    target: para a Nazaré
    english: to Nazaré
  peniche:
    label: Peniche
    target: para Peniche
    english: to Peniche
  ericeira:
    label: Ericeira
    target: para a Ericeira
    english: to Ericeira
  mafra:
    label: Mafra
    target: para Mafra
    english: to Mafra
  alcobaca:
    label: Alcobaça
    target: para Alcobaça
    english: to Alcobaça
  batalha:
    label: Batalha
    target: para a Batalha
    english: to Batalha
  sagres:
    label: Sagres
    target: para Sagres
    english: to Sagres
  viseu:
    label: Viseu
    target: para Viseu
    english: to Viseu
  braganca:
    label: Bragança
    target: para Bragança
    english: to Bragança
  geres:
    label: Gerês
    target: para o Gerês
    english: to Gerês
  algarve:
    label: Algarve
    target: para o Algarve
    english: to the Algarve
  funchal:
    label: Funchal
    target: para o Funchal
    english: to Funchal
  ponta_delgada:
    label: Ponta Delgada
    target: para Ponta Delgada
    english: to Ponta Delgada
  spain:
    label: Spain
    target: para Espanha
    english: to Spain
  airport:
    label: Airport
    target: para o aeroporto
    english: to the airport
