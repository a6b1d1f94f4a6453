Doors and buildings:
  entrada:
    target: Entrada
    english: Entrance
  saida:
    target: Saída
    english: Exit
  saida_de_emergencia:
    target: Saída de emergência
    english: Emergency exit
  puxe:
    target: Puxe
    english: Pull
    description: It sounds like “push”, but means pull.
  empurre:
    target: Empurre
    english: Push
  aberto:
    target: Aberto
    english: Open
  fechado:
    target: Fechado
    english: Closed
  encerrado:
    target: Encerrado
    english: Closed
  entrada_livre:
    target: Entrada livre
    english: Free entry
  proibida_a_entrada:
    target: Proibida a entrada
    english: No entry
  acesso_reservado:
    target: Acesso reservado
    english: Authorised access only
  privado:
    target: Privado
    english: Private
  elevador:
    target: Elevador
    english: Lift
  escadas:
    target: Escadas
    english: Stairs
  res_do_chao:
    target: Rés do chão
    english: Ground floor
    description: Often shortened to R/C.
  cave:
    target: Cave
    english: Basement
  rececao:
    target: Receção
    english: Reception
  sanitarios:
    target: Sanitários
    english: Toilets
  homens:
    target: Homens
    english: Men
    description: A door marked H is the men’s.
  senhoras:
    target: Senhoras
    english: Ladies
    description: A door marked S is the women’s.
  mulheres:
    target: Mulheres
    english: Women
    description: A door marked M is the women’s, not the men’s.
  fraldario:
    target: Fraldário
    english: Baby changing
  livre:
    target: Livre
    english: Vacant
  ocupado:
    target: Ocupado
    english: Occupied
  proibido_fumar:
    target: Proibido fumar
    english: No smoking
  nao_incomodar:
    target: Não incomodar
    english: Do not disturb
  nao_tocar:
    target: Não tocar
    english: Do not touch
  alojamento_local:
    target: Alojamento local
    english: Licensed holiday accommodation
  taxa_turistica:
    target: Taxa turística
    english: Tourist tax
    description: Charged per person per night in many towns, often on top of the room price.
Opening hours and shops:
  horario_de_funcionamento:
    target: Horário de funcionamento
    english: Opening hours
  dias_uteis:
    target: Dias úteis
    english: Weekdays
    description: Monday to Friday, except public holidays.
  feriados:
    target: Feriados
    english: Public holidays
  descanso_semanal:
    target: Descanso semanal
    english: Weekly closing day
  encerrado_para_ferias:
    target: Encerrado para férias
    english: Closed for holidays
  volto_ja:
    target: Volto já
    english: Back soon
  esgotado:
    target: Esgotado
    english: Sold out
  saldos:
    target: Saldos
    english: Sales
  promocao:
    target: Promoção
    english: Special offer
  caixa:
    target: Caixa
    english: Till
  provadores:
    target: Provadores
    english: Fitting rooms
  pre_pagamento:
    target: Pré-pagamento
    english: Pay first
    description: Pay at the till, then show the receipt at the counter.
  tire_a_sua_senha:
    target: Tire a sua senha
    english: Take a numbered ticket
    description: Wait until your number is shown.
  aguarde_a_sua_vez:
    target: Aguarde a sua vez
    english: Wait your turn
  atendimento_prioritario:
    target: Atendimento prioritário
    english: Priority service
    description: For disabled, frail elderly and pregnant people, and those carrying a small child.
  nao_temos_multibanco:
    target: Não temos multibanco
    english: No card payments
    description: Bring cash.
  so_cartoes_portugueses:
    target: Só cartões portugueses
    english: Portuguese cards only
    description: Foreign cards may not work, so have cash.
  livro_de_reclamacoes:
    target: Livro de reclamações
    english: Complaints book
    description: You have the right to ask for it.
  fabrico_proprio:
    target: Fabrico próprio
    english: Made on the premises
  ha_caracois:
    target: Há caracóis
    english: Snails served here
  talho:
    target: Talho
    english: Butcher
  peixaria:
    target: Peixaria
    english: Fishmonger
Stations and airports:
  partidas:
    target: Partidas
    english: Departures
  chegadas:
    target: Chegadas
    english: Arrivals
  bilheteira:
    target: Bilheteira
    english: Ticket office
  linha:
    target: Linha
    english: Platform or line
  cais:
    target: Cais
    english: Platform or pier
  carruagem:
    target: Carruagem
    english: Coach of a train
  paragem:
    target: Paragem
    english: Bus or tram stop
  destino:
    target: Destino
    english: Destination
  sentido:
    target: Sentido
    english: Direction
  correspondencia:
    target: Correspondência
    english: Connection to another line
  atrasado:
    target: Atrasado
    english: Delayed
  suprimido:
    target: Suprimido
    english: Cancelled
    description: The train will not run.
  greve:
    target: Greve
    english: Strike
    description: Check which services are still running.
  valide_o_seu_titulo:
    target: Valide o seu título
    english: Validate your ticket
    description: Touch it on the reader before every journey.
  lugares_reservados:
    target: Lugares reservados
    english: Priority seats
  proibido_atravessar_a_linha:
    target: Proibido atravessar a linha
    english: Do not cross the tracks
  porta_de_embarque:
    target: Porta de embarque
    english: Boarding gate
  recolha_de_bagagem:
    target: Recolha de bagagem
    english: Baggage reclaim
  controlo_de_passaportes:
    target: Controlo de passaportes
    english: Passport control
  alfandega:
    target: Alfândega
    english: Customs
  perdidos_e_achados:
    target: Perdidos e achados
    english: Lost property
  cacifos:
    target: Cacifos
    english: Lockers
  servico_rodoviario_de_substituicao:
    target: Serviço rodoviário de substituição
    english: Rail replacement bus
  transbordo_rodoviario:
    target: Transbordo rodoviário
    english: Transfer to a bus
    description: A bus replaces the train for part of the journey.
  deposito_de_bagagem:
    target: Depósito de bagagem
    english: Left luggage
Roads and parking:
  portagem:
    target: Portagem
    english: Toll
  via_verde:
    target: Via Verde
    english: Electronic toll lane
    description: Use it only if your car has an active device.
  retire_o_titulo:
    target: Retire o título
    english: Take the toll ticket
    description: Keep it to pay at the exit.
  lanco_com_portagem:
    target: Lanço com portagem
    english: Toll section ahead
    description: 'If it is electronic only, there is no booth: ask how your car pays.'
  area_de_servico:
    target: Área de serviço
    english: Motorway services
  desvio:
    target: Desvio
    english: Diversion
  obras:
    target: Obras
    english: Roadworks
  sentido_unico:
    target: Sentido único
    english: One way
  transito_proibido:
    target: Trânsito proibido
    english: No vehicles
  estrada_cortada:
    target: Estrada cortada
    english: Road closed
  rua_sem_saida:
    target: Rua sem saída
    english: No through road
  zona_pedonal:
    target: Zona pedonal
    english: Pedestrian zone
  exceto_residentes:
    target: Exceto residentes
    english: Except residents
  cargas_e_descargas:
    target: Cargas e descargas
    english: Loading only
  estacionamento_proibido:
    target: Estacionamento proibido
    english: No parking
  sujeito_a_reboque:
    target: Sujeito a reboque
    english: Tow-away zone
  parquimetro:
    target: Parquímetro
    english: Parking meter
  completo:
    target: Completo
    english: Full
  velocidade_controlada:
    target: Velocidade controlada
    english: Speed checks
  circule_pela_direita:
    target: Circule pela direita
    english: Keep right
  outras_direcoes:
    target: Outras direções
    english: Other routes
  gasoleo:
    target: Gasóleo
    english: Diesel
    description: This is not petrol.
  gasolina_sem_chumbo:
    target: Gasolina sem chumbo
    english: Unleaded petrol
  passagem_de_nivel:
    target: Passagem de nível
    english: Level crossing
  pare_escute_e_olhe:
    target: Pare, escute e olhe
    english: Stop, listen and look
    description: Trains cross here.
Machines:
  avariado:
    target: Avariado
    english: Out of order
  fora_de_servico:
    target: Fora de serviço
    english: Out of service
  introduza_o_cartao:
    target: Introduza o cartão
    english: Insert your card
  retire_o_cartao:
    target: Retire o cartão
    english: Remove your card
  marque_o_codigo:
    target: Marque o código
    english: Enter your PIN
  levantamentos:
    target: Levantamentos
    english: Withdrawals
  confirmar:
    target: Confirmar
    english: Confirm
  anular:
    target: Anular
    english: Cancel
  corrigir:
    target: Corrigir
    english: Correct
  nao_da_troco:
    target: Não dá troco
    english: No change given
  quantia_exata:
    target: Quantia exata
    english: Exact money
  carregamento:
    target: Carregamento
    english: Top-up
  sem_conversao:
    target: Sem conversão
    english: Without conversion
    description: Choose this to be charged in euros.
  quente:
    target: Quente
    english: Hot
  frio:
    target: Frio
    english: Cold
Safety and outdoors:
  perigo:
    target: Perigo
    english: Danger
  perigo_de_morte:
    target: Perigo de morte
    english: Danger of death
  cuidado_com_o_degrau:
    target: Cuidado com o degrau
    english: Mind the step
  piso_escorregadio:
    target: Piso escorregadio
    english: Slippery surface
  cuidado_com_o_cao:
    target: Cuidado com o cão
    english: Beware of the dog
  agua_potavel:
    target: Água potável
    english: Drinking water
  agua_nao_potavel:
    target: Água não potável
    english: Not drinking water
  agua_nao_controlada:
    target: Água não controlada
    english: Untested water
    description: Do not drink it.
  praia_nao_vigiada:
    target: Praia não vigiada
    english: No lifeguard
  proibido_tomar_banho:
    target: Proibido tomar banho
    english: No bathing
  arribas_instaveis:
    target: Arribas instáveis
    english: Unstable cliffs
    description: Keep away from both the edge and the foot.
  queda_de_pedras:
    target: Queda de pedras
    english: Falling rocks
  correntes_fortes:
    target: Correntes fortes
    english: Strong currents
  perigo_de_incendio:
    target: Perigo de incêndio
    english: Fire risk
  proibido_fazer_lume:
    target: Proibido fazer lume
    english: No fires
  zona_de_caca:
    target: Zona de caça
    english: Hunting area
    description: Keep to marked paths.
  miradouro:
    target: Miradouro
    english: Viewpoint
  ponto_de_encontro:
    target: Ponto de encontro
    english: Meeting or assembly point
  extintor:
    target: Extintor
    english: Fire extinguisher
  urgencia:
    target: Urgência
    english: Emergency department
  centro_de_saude:
    target: Centro de saúde
    english: Health centre
  farmacia_de_servico:
    target: Farmácia de serviço
    english: Duty pharmacy
  bombeiros:
    target: Bombeiros
    english: Fire brigade
Food and medicine labels:
  consumir_ate:
    target: Consumir até
    english: Use by
    description: Do not eat it after this date.
  consumir_de_preferencia_antes_de:
    target: Consumir de preferência antes de
    english: Best before
  pode_conter_vestigios_de:
    target: Pode conter vestígios de
    english: May contain traces of
  contem:
    target: Contém
    english: Contains
  alergenios:
    target: Alergénios
    english: Allergens
  sem_gluten:
    target: Sem glúten
    english: Gluten-free
  sem_lactose:
    target: Sem lactose
    english: Lactose-free
    description: It can still contain milk protein.
  sem_adicao_de_acucar:
    target: Sem adição de açúcar
    english: No added sugar
  leite_cru:
    target: Leite cru
    english: Raw milk
  conservar_no_frigorifico:
    target: Conservar no frigorífico
    english: Keep in the fridge
  agitar_antes_de_usar:
    target: Agitar antes de usar
    english: Shake before use
  via_oral:
    target: Via oral
    english: Take by mouth
  uso_externo:
    target: Uso externo
    english: External use only
    description: Do not swallow it.
  em_jejum:
    target: Em jejum
    english: On an empty stomach
  posologia:
    target: Posologia
    english: Dosage
  validade:
    target: Validade
    english: Expiry date
  pode_causar_sonolencia:
    target: Pode causar sonolência
    english: May cause drowsiness
  sujeito_a_receita_medica:
    target: Sujeito a receita médica
    english: Prescription only
  manter_fora_do_alcance_das_criancas:
    target: Manter fora do alcance das crianças
    english: Keep out of reach of children
