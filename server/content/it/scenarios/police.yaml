note: >-
  A formal report is a “denuncia”; insurers and consulates will ask for a copy. Take some ID if you still have any. Ask for an interpreter
  before you sign something that you cannot read.
countryNotes:
  - countryCodes: [IT]
    text: >-
      You can report a crime to either the Polizia, at a “questura” or “commissariato”, or the Carabinieri. The “polizia locale” deals with
      traffic and parking.
  - countryCodes: [CH]
    text: >-
      Report crimes to the “polizia cantonale”. In an emergency, ring 117.
sections:
  Reporting:
    ask-police-station:
      intent: ask_police_station
      target: Dov’è il posto di polizia?
      english: Where’s the police station?
      responses:
        - target: Dietro il municipio.
          meaning: Behind the town hall.
        - countryCodes: [IT]
          target: I carabinieri sono più vicini.
          meaning: The carabinieri are closer.
    what-happened:
      speakerRole: staff
      target: Che cosa è successo?
      english: What happened?
      responses:
        - target: Mi hanno rubato {item}.
          meaning: Someone has stolen {item}.
          slots: {item: belonging}
        - target: Ho perso {item}.
          meaning: I’ve lost {item}.
          slots: {item: belonging=passport}
    report-theft:
      intent: report_theft
      target: Vorrei denunciare un furto.
      english: I’d like to report a theft.
      responses:
        - target: Che cosa le hanno rubato?
          meaning: What was stolen?
          answers:
            - target: '{item}.'
              english: '{item}.'
              slots: {item: belonging}
            - target: Ho fatto un elenco.
              english: I’ve made a list.
        - target: Si accomodi, la chiamiamo noi.
          meaning: Take a seat. We’ll call you.
    ask-interpreter:
      intent: ask_interpreter
      target: Ho bisogno di un interprete.
      english: I need an interpreter.
      responses:
        - target: Per quale lingua?
          meaning: For which language?
          answers:
            - target: Inglese.
              english: English.
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Un collega parla inglese.
          meaning: A colleague speaks English.
    report-car-break-in:
      intent: report_car_break_in
      target: Mi hanno forzato la macchina.
      english: My car has been broken into.
      responses:
        - target: È a noleggio?
          meaning: Is it a hire car?
          answers:
            - target: Sì, ecco il contratto.
              english: Yes, here’s the agreement.
            - target: No, è mia.
              english: No, it’s mine.
        - target: Mi dia il numero di targa.
          meaning: Give me the registration number.
    report-scam:
      intent: report_scam
      target: Sono stato truffato.
      feminineForm: Sono stata truffata.
      english: I’ve been scammed.
      responses:
        - target: Come ha pagato?
          meaning: How did you pay?
          answers:
            - target: Con la carta.
              english: By card.
            - target: In contanti.
              english: In cash.
            - target: Con un bonifico.
              english: By bank transfer.
        - target: Conservi messaggi e ricevute.
          meaning: Keep any messages and receipts.
    report-sexual-assault:
      intent: report_sexual_assault
      target: Ho subito una violenza sessuale.
      pronunciation: oh soo-BEE-toh OO-nah vyoh-LEHN-tsah sehs-soo-AH-leh
      audioText: Ho subìto una violenza sessuale.
      english: I’ve been sexually assaulted.
      responses:
        - target: Qui è al sicuro. Vuole un medico?
          meaning: You’re safe here. Would you like a doctor?
          answers:
            - target: Sì, per favore.
              english: Yes, please.
            - target: Non adesso.
              english: Not now.
        - target: Andiamo in una stanza riservata.
          meaning: Let’s go to a private room.
    ask-female-officer:
      intent: ask_female_officer
      target: Posso parlare con un’agente donna?
      english: Could I speak to a female officer?
      responses:
        - target: Certo, chiamo una collega.
          meaning: Of course, I’ll call a colleague.
        - target: Arriva tra poco, aspetti qui.
          meaning: She’ll be here shortly. Wait here.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: Ho perso {item}. Vi hanno consegnato qualcosa?
      english: I’ve lost {item}. Has anything been handed in?
      slots: {item: belonging=phone}
      responses:
        - target: Controllo subito.
          meaning: I’ll check now.
        - target: Per ora no, mi lasci un recapito.
          meaning: Not so far. Leave me your contact details.
    report-lost-dog:
      intent: report_lost_dog
      target: Il mio cane è scappato. L’ha visto?
      english: My dog has run away. Have you seen it?
      responses:
        - target: Sì, è andato da quella parte.
          meaning: Yes, it went that way.
        - target: No. Ha una foto?
          meaning: No. Do you have a photo?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, purtroppo no.
              english: No, I’m afraid not.
    ask-security-cameras:
      intent: ask_security_cameras
      target: Ci sono telecamere di sorveglianza qui?
      english: Are there security cameras here?
      responses:
        - target: Sì, ma le immagini può chiederle solo la polizia.
          meaning: Yes, but only the police can request the footage.
        - target: No, qui non ce ne sono.
          meaning: No, there are none here.
  The details:
    where-and-when:
      speakerRole: staff
      target: Dove e quando è successo?
      english: Where and when did it happen?
      responses:
        - target: '{place}, {day} {time}.'
          meaning: '{place}, {day} {time}.'
          slots: {place: near_place, day: past_day, time: around_time}
        - target: Non lo so con precisione.
          meaning: I don’t know exactly.
    state-incident-time:
      intent: state_incident_time
      target: È successo {day} {time}.
      english: It happened {day} {time}.
      slots: {day: past_day, time: around_time}
      responses:
        - target: E dove si trovava?
          meaning: And where were you?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: Glielo mostro sulla mappa.
              english: I’ll show you on the map.
        - target: Controlleremo le telecamere.
          meaning: We’ll check the cameras.
    state-incident-place:
      intent: state_incident_place
      target: È successo {place}.
      english: It happened {place}.
      slots: {place: near_place}
      responses:
        - target: C’erano testimoni?
          meaning: Were there any witnesses?
          answers:
            - target: Sì.
              english: Yes.
            - target: No.
              english: No.
            - target: Non lo so.
              english: I don’t know.
        - target: Me lo indichi sulla mappa.
          meaning: Show me on the map.
    describe-item-colour:
      intent: describe_item_colour
      target: È di colore {colour}.
      english: It’s {colour}.
      slots: {colour: colour=black}
      responses:
        - target: Di che marca?
          meaning: What make?
          answers:
            - target: Glielo scrivo.
              english: I’ll write it down for you.
            - target: Non ricordo.
              english: I don’t remember.
        - target: Ha una foto?
          meaning: Do you have a photo?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
    state-bag-contents:
      intent: state_bag_contents
      target: Dentro avevo {item}.
      english: I had {item} in it.
      slots: {item: small_belonging}
      responses:
        - target: C’era altro?
          meaning: Was there anything else?
          answers:
            - target: Anche {item}.
              english: '{item} too.'
              slots: {item: small_belonging=keys}
            - target: No, nient’altro.
              english: No, nothing else.
        - target: Lo aggiungo alla denuncia.
          meaning: I’ll add it to the report.
    state-item-value:
      intent: state_item_value
      countryCodes: [IT]
      target: Vale circa {amount}.
      english: It’s worth about {amount}.
      slots: {amount: euro_amount=200}
      responses:
        - target: Ha la ricevuta d’acquisto?
          meaning: Do you have the purchase receipt?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - target: Lo scrivo nel verbale.
          meaning: I’ll put it in the report.
    state-item-value-francs:
      intent: state_item_value
      countryCodes: [CH]
      target: Vale circa {amount}.
      english: It’s worth about {amount}.
      slots: {amount: franc_amount=200}
      responses:
        - target: Ha la ricevuta d’acquisto?
          meaning: Do you have the purchase receipt?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - target: Lo scrivo nel verbale.
          meaning: I’ll put it in the report.
    describe-suspect:
      intent: describe_suspect
      target: Era un uomo di circa {age}.
      english: It was a man of about {age}.
      slots: {age: age}
      responses:
        - target: Saprebbe riconoscerlo?
          meaning: Would you recognise him?
          answers:
            - target: Sì, credo di sì.
              english: Yes, I think so.
            - target: No, è successo tutto troppo in fretta.
              english: No, it all happened too fast.
        - target: Com’era vestito?
          meaning: What was he wearing?
          answers:
            - target: Aveva una giacca di colore {colour}.
              english: His jacket was {colour}.
              slots: {colour: colour=black}
            - target: Non ricordo.
              english: I don’t remember.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: Non ho visto chi è stato.
      english: I didn’t see who it was.
      responses:
        - target: Allora è una denuncia contro ignoti.
          meaning: Then it’s a report against persons unknown.
        - target: Se ricorda qualcosa, ci chiami.
          meaning: If you remember anything, call us.
    read-and-sign:
      speakerRole: staff
      target: Rilegga e firmi qui.
      english: Read it through and sign here.
      responses:
        - target: Me lo può tradurre?
          meaning: Can you translate it for me?
        - target: Qui c’è un errore.
          meaning: There’s a mistake here.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Mi serve una copia della denuncia per l’assicurazione.
      english: I need a copy of the report for my insurance.
      responses:
        - target: Eccola, firmata e timbrata.
          meaning: Here it is, signed and stamped.
        - target: Sarà pronta domani.
          meaning: It’ll be ready tomorrow.
  Next steps:
    ask-form-help:
      intent: ask_form_help
      target: Mi aiuta a compilare questo modulo?
      english: Could you help me fill in this form?
      responses:
        - target: Certo, scriva qui nome e cognome.
          meaning: Of course, write your full name here.
        - target: Un attimo, chiamo un collega.
          meaning: One moment, I’ll call a colleague.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Se lo trovate, contattatemi, per favore.
      english: Please contact me if it’s found.
      responses:
        - target: Certo, mi lasci un numero di telefono.
          meaning: Of course, leave me a phone number.
        - target: È meglio che richiami lei tra qualche giorno.
          meaning: It’s best if you call in a few days.
    ask-passport-photos:
      intent: ask_passport_photos
      target: Dove posso fare delle fototessere?
      english: Where can I get passport photos?
      responses:
        - target: C’è una cabina in stazione.
          meaning: There’s a booth at the station.
        - target: Dal fotografo, qui vicino.
          meaning: At the photo shop nearby.
  Being stopped:
    documents-please:
      speakerRole: staff
      target: Documenti, prego.
      english: Your papers, please.
      responses:
        - target: Ecco il passaporto.
          meaning: Here’s my passport.
        - target: Sono in borsa, posso prenderli?
          meaning: They’re in my bag. May I get them?
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: Perché mi avete fermato?
      feminineForm: Perché mi avete fermata?
      english: Why have I been stopped?
      responses:
        - target: È un normale controllo.
          meaning: It’s a routine check.
        - target: Ha superato il limite di velocità.
          meaning: You were over the speed limit.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: Il mio passaporto è in albergo.
      english: My passport is at the hotel.
      responses:
        - target: Ha un altro documento?
          meaning: Do you have any other ID?
          answers:
            - target: Ho la patente.
              english: I have my driving licence.
            - target: Ho una foto del passaporto.
              english: I have a photo of my passport.
        - target: Deve venire con noi per l’identificazione.
          meaning: You need to come with us to be identified.
    ask-fine-amount:
      intent: ask_fine_amount
      target: Quant’è la multa?
      english: How much is the fine?
      responses:
        - target: L’importo è sul verbale.
          meaning: The amount is on the ticket.
        - countryCodes: [IT]
          target: Se paga entro cinque giorni c’è lo sconto.
          meaning: There’s a discount if you pay within five days.
        - countryCodes: [CH]
          target: Centoventi franchi.
          meaning: A hundred and twenty francs.
    ask-lawyer:
      intent: ask_lawyer
      target: Voglio un avvocato prima di firmare qualsiasi cosa.
      english: I want a lawyer before I sign anything.
      responses:
        - target: È un suo diritto.
          meaning: That’s your right.
        - target: Ne conosce uno?
          meaning: Do you know one?
          answers:
            - target: No, chiami il mio consolato.
              english: No, please call my consulate.
            - target: Sì, ecco il numero.
              english: Yes, here’s the number.
