note: >-
  Say “Bom dia” at the “bilheteira”, then your destination. Alfa Pendular and Intercidades trains need a
  reserved seat, while suburban tickets go on a card that you validate before boarding. The platform is the
  “linha”.
sections:
  Tickets:
    where-ticket-office:
      target: Onde fica a bilheteira?
      english: Where’s the ticket office?
      responses:
        - target: No átrio, à esquerda.
          meaning: In the hall, on the left.
        - target: Está fechada, use a máquina.
          meaning: It’s closed; use the machine.
    ticket-coimbra:
      target: Um bilhete para Coimbra, por favor.
      english: A ticket to Coimbra, please.
      responses:
        - target: Para o próximo comboio?
          meaning: For the next train?
        - target: Regional ou Intercidades?
          meaning: Stopping train or intercity?
    single-return:
      speakerRole: staff
      target: Só ida ou ida e volta?
      english: Single or return?
      responses:
        - target: Só ida.
          meaning: Single.
        - target: Ida e volta, para hoje.
          meaning: A day return.
    first-second-class:
      speakerRole: staff
      target: Primeira ou segunda classe?
      english: First or second class?
      responses:
        - target: Segunda.
          meaning: Second.
        - target: Qual é a diferença de preço?
          meaning: What’s the price difference?
    window-aisle:
      speakerRole: staff
      target: Janela ou corredor?
      english: Window or aisle?
      responses:
        - target: Janela, por favor.
          meaning: Window, please.
        - target: Tanto faz.
          meaning: I don’t mind.
    senior-discount:
      target: Há desconto para seniores?
      english: Is there a senior discount?
      responses:
        - target: Há, com documento.
          meaning: There is, with ID.
        - target: Que idade tem?
          meaning: How old are you?
    children-need-ticket:
      target: As crianças pagam bilhete?
      english: Do children need a ticket?
      responses:
        - target: Pagam meio bilhete.
          meaning: They pay half fare.
        - target: Os bebés não pagam.
          meaning: Babies go free.
    pass-just-need-seat:
      target: Tenho passe, só preciso de reservar lugar.
      english: I have a pass; I just need a seat reservation.
      responses:
        - target: Mostre-me o passe.
          meaning: Show me the pass.
        - target: No regional não é preciso.
          meaning: No need on the stopping train.
    seats-together:
      target: Queríamos lugares juntos.
      english: We’d like seats together.
      responses:
        - target: Tenho dois na carruagem cinco.
          meaning: I have two in coach five.
        - target: Já só há separados.
          meaning: Only separate ones are left.
    which-train-cheapest:
      target: Qual é o comboio mais barato?
      english: Which train is cheapest?
      responses:
        - target: O regional, mas demora mais.
          meaning: The stopping train, but it’s slower.
        - target: O da noite tem desconto.
          meaning: The evening one is discounted.
    buy-ticket-train:
      target: Posso comprar o bilhete no comboio?
      english: Can I buy my ticket on the train?
      responses:
        - target: Só se a bilheteira estiver fechada.
          meaning: Only if the ticket office is shut.
        - target: Não, arrisca-se a uma multa.
          meaning: No, you risk a fine.
    change-earlier-train:
      target: Queria trocar para um comboio mais cedo.
      english: I’d like to change to an earlier train.
      responses:
        - target: Paga só a diferença.
          meaning: You just pay the difference.
        - target: Esse está esgotado.
          meaning: That one is sold out.
    take-bicycle:
      target: Posso levar a bicicleta?
      english: Can I take my bicycle?
      responses:
        - target: Pode, na carruagem com o símbolo.
          meaning: Yes, in the coach with the symbol.
        - target: Tem de reservar lugar para ela.
          meaning: You must book a space for it.
  Times:
    when-next-train-leave:
      target: A que horas parte o próximo comboio?
      english: When does the next train leave?
      responses:
        - target: Às dez e meia.
          meaning: At half past ten.
        - target: Acabou de sair um.
          meaning: One has just left.
    direct-change:
      target: É direto ou tenho de mudar?
      english: Is it direct or do I change?
      responses:
        - target: É direto.
          meaning: It’s direct.
        - target: Muda no Entroncamento.
          meaning: Change at Entroncamento.
    how-long-journey:
      target: Quanto tempo demora a viagem?
      english: How long is the journey?
      responses:
        - target: Cerca de três horas.
          meaning: About three hours.
        - target: Quarenta minutos.
          meaning: Forty minutes.
    when-last-train-back:
      target: Qual é o último comboio de regresso?
      english: When’s the last train back?
      responses:
        - target: O das nove e dez.
          meaning: The ten past nine.
        - target: É hoje ou no fim de semana?
          meaning: Today or at the weekend?
    time-make-connection:
      target: Dá tempo para apanhar a ligação?
      english: Is there time to make the connection?
      responses:
        - target: Dá, é na linha ao lado.
          meaning: Yes, it’s on the next platform.
        - target: Vai ser apertado.
          meaning: It’ll be tight.
  On the platform:
    which-platform-leave-from:
      target: De que linha sai?
      english: Which platform does it leave from?
      responses:
        - target: Da linha três.
          meaning: From platform three.
        - target: Ainda não se sabe, veja o painel.
          meaning: Not known yet; watch the board.
    where-validate-ticket:
      target: Onde valido o bilhete?
      english: Where do I validate my ticket?
      responses:
        - target: Na máquina antes da linha.
          meaning: At the machine before the platform.
        - target: Esse não precisa.
          meaning: That one doesn’t need it.
    how-cross-other-side:
      target: Como passo para o outro lado?
      english: How do I cross to the other side?
      responses:
        - target: Pela passagem inferior.
          meaning: Through the underpass.
        - target: Tem um elevador ao fundo.
          meaning: There’s a lift at the end.
    train-go-porto:
      target: Este comboio vai para o Porto?
      english: Does this train go to Porto?
      responses:
        - target: Vai, pode entrar.
          meaning: It does, get on.
        - target: Não, é o seguinte.
          meaning: No, it’s the next one.
    where-coach-twenty-one:
      target: Onde fica a carruagem vinte e um?
      english: Where’s coach twenty-one?
      responses:
        - target: Lá à frente.
          meaning: Up at the front.
        - target: É a última.
          meaning: It’s the last one.
    luggage-lockers:
      target: Há cacifos para a bagagem?
      english: Are there luggage lockers?
      responses:
        - target: Há, junto à saída.
          meaning: Yes, by the exit.
        - target: Nesta estação não.
          meaning: Not at this station.
    need-ramp-wheelchair:
      target: Preciso de rampa para a cadeira de rodas.
      english: I need a ramp for the wheelchair.
      responses:
        - target: Vou avisar o revisor.
          meaning: I’ll tell the conductor.
        - target: Pediu assistência antes?
          meaning: Did you request assistance in advance?
    want-help-case:
      speakerRole: staff
      target: Quer ajuda com a mala?
      english: Do you want help with your case?
      responses:
        - target: Quero, obrigado.
          feminineForm: Quero, obrigada.
          meaning: Yes, thank you.
        - target: Eu consigo, deixe estar.
          meaning: I can manage, don’t worry.
  On board:
    tickets-please:
      speakerRole: staff
      target: Bilhetes, por favor.
      english: Tickets, please.
      responses:
        - target: Está no telemóvel.
          meaning: It’s on my phone.
        - target: Um momento, está na mala.
          meaning: One moment, it’s in my bag.
    do-you-have-some:
      speakerRole: staff
      target: Tem um documento de identificação?
      english: Do you have some ID?
      responses:
        - target: Tenho o passaporte.
          meaning: I have my passport.
        - target: Serve a carta de condução?
          meaning: Will a driving licence do?
    excuse-think-seat:
      target: Desculpe, acho que esse lugar é o meu.
      english: Excuse me, I think that’s my seat.
      responses:
        - target: Tem razão, desculpe.
          meaning: You’re right, sorry.
        - target: Qual é a sua carruagem?
          meaning: Which coach are you in?
    anyone-sitting-here:
      target: Vai alguém aqui?
      english: Is anyone sitting here?
      responses:
        - target: Não, sente-se.
          meaning: No, sit down.
        - target: Vai, foi ao bar.
          meaning: Yes, they’ve gone to the buffet.
    where-put-big-case:
      target: Onde ponho a mala grande?
      english: Where do I put my big case?
      responses:
        - target: À entrada da carruagem.
          meaning: At the coach entrance.
        - target: Cabe aí em cima.
          meaning: It fits up there.
    train-buffet:
      target: O comboio tem bar?
      english: Does the train have a buffet?
      responses:
        - target: Na carruagem três.
          meaning: In coach three.
        - target: Hoje está fechado.
          meaning: It’s closed today.
    what-next-station:
      target: Qual é a próxima estação?
      english: What’s the next station?
      responses:
        - target: É Santarém.
          meaning: It’s Santarém.
        - target: Já é o fim da linha.
          meaning: It’s the end of the line.
  Problems:
    train-late:
      target: O comboio está atrasado?
      english: Is the train late?
      responses:
        - target: Uns vinte minutos.
          meaning: About twenty minutes.
        - target: Não, vem a horas.
          meaning: No, it’s on time.
    strike-today:
      target: Há greve hoje?
      english: Is there a strike today?
      responses:
        - target: Há, só serviços mínimos.
          meaning: Yes, minimum service only.
        - target: Não, está tudo normal.
          meaning: No, everything’s normal.
    train-has-been-cancelled:
      speakerRole: staff
      target: Esse comboio foi suprimido.
      english: That train has been cancelled.
      responses:
        - target: Quando é o seguinte?
          meaning: When’s the next one?
        - target: Há autocarro de substituição?
          meaning: Is there a replacement bus?
    missed-train-ticket-still:
      target: Perdi o comboio, o bilhete ainda serve?
      english: I missed my train; is the ticket still valid?
      responses:
        - target: Serve para o próximo.
          meaning: It’s good for the next.
        - target: Tem de comprar outro.
          meaning: You must buy another.
    how-claim-refund:
      target: Como peço o reembolso?
      english: How do I claim a refund?
      responses:
        - target: Preencha este formulário.
          meaning: Fill in this form.
        - target: Se comprou na Internet, é por lá.
          meaning: If you bought online, do it there.
    wrong-train:
      target: Enganei-me no comboio.
      english: I’m on the wrong train.
      responses:
        - target: Saia na próxima e volte para trás.
          meaning: Get off at the next stop and go back.
        - target: Para onde queria ir?
          meaning: Where did you want to go?
    left-rucksack-train:
      target: Deixei uma mochila no comboio.
      english: I left a rucksack on the train.
      responses:
        - target: De que cor é?
          meaning: What colour is it?
        - target: Vou ligar ao revisor.
          meaning: I’ll ring the conductor.
    machine-kept-money:
      target: A máquina ficou com o meu dinheiro.
      english: The machine kept my money.
      responses:
        - target: Saiu algum talão?
          meaning: Did a slip come out?
        - target: Qual das máquinas?
          meaning: Which machine?
