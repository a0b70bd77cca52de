from pathlib import Path

from babel.messages.pofile import read_po


def test_every_message_has_a_spanish_translation(app):
    with Path(app.root_path, "translations/es/LC_MESSAGES/messages.po").open("rb") as po_file:
        catalog = read_po(po_file)

    untranslated_ids = [
        message.id
        for message in catalog
        if not all(message.string if message.pluralizable else [message.string])
    ]

    assert untranslated_ids == []
