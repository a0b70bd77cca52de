{% set letterhead = document.letterhead -%}
{% set has_mixed_vat = document.vat_rates | length > 1 -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <title>{{ document.heading }} · {{ letterhead.project_name }}</title>
  <meta name="author" content="{{ letterhead.company_name }}">
</head>
<body data-footer="{{ document.heading }} · {{ document.reference }} · {{ _('This document is not an invoice.') }}">
  <header>
    {% if document.logo_uri %}<img src="{{ document.logo_uri }}" alt="">{% endif %}
    <div class="company">
      <h2>{{ letterhead.company_name }}</h2>
      {% if letterhead.tax_id %}<p class="muted">{{ _('Tax ID %(tax_id)s', tax_id=letterhead.tax_id) }}</p>{% endif %}
      {% for detail in [letterhead.address, letterhead.phone] if detail %}<p class="muted">{{ detail }}</p>{% endfor %}
    </div>
    <div class="heading">
      <h1>{{ document.heading }}</h1>
      <p class="reference {{ 'draft' if document.is_draft }}">{{ document.reference }}</p>
      <p class="muted">{{ _('Issued on %(date)s', date=format_date(letterhead.issue_date)) }}</p>
      <p class="muted">{{ _('Valid until %(date)s', date=format_date(letterhead.expiry_date)) }}</p>
    </div>
  </header>

  <table class="summary">
    <tr>
      <td>
        <p class="overline">{{ _('Client') }}</p>
        <b>{{ letterhead.client_name }}</b>
      </td>
      <td>
        <p class="overline">{{ _('Project') }}</p>
        <b>{{ letterhead.project_name }}</b>
        <p class="muted">{{ letterhead.project_address }}</p>
      </td>
      <td class="amount">
        <p class="overline">{{ _('Total with VAT') }}</p>
        <b>{{ format_money(document.total) }}</b>
      </td>
    </tr>
  </table>

  {% if document.title %}<h3>{{ document.title }}</h3>{% endif %}
  <table class="lines">
    <thead>
      <tr>
        <th class="description">{{ _('Description') }}</th>
        <th class="qty">{{ _('Quantity') }}</th>
        {% if has_line_prices %}
        <th class="price">{{ _('Unit price') }}</th>
        {% if document.has_discounts %}<th class="rate">{{ _('Disc.') }}</th>{% endif %}
        {% if has_mixed_vat %}<th class="rate">{{ _('VAT') }}</th>{% endif %}
        {% endif %}
        <th class="net">{{ _('Amount') }}</th>
      </tr>
    </thead>
    <tbody>
      {% set price_column_count = 1 + document.has_discounts + has_mixed_vat if has_line_prices else 0 %}
      {% for chapter in document.chapters %}
      {% if chapter.name or loop.length > 1 or not has_line_prices %}
      <tr class="chapter">
        <td class="description" colspan="{{ 2 + price_column_count }}">{{ loop.index }}. {{ chapter.name or (_('Other lines') if loop.length > 1 else _('All lines')) }}</td>
        <td>{{ format_money(chapter.subtotal) }}</td>
      </tr>
      {% endif %}
      {% for line in chapter.lines %}
      <tr>
        <td class="description">{{ line.description }}</td>
        <td>{{ format_quantity(line.qty, line.unit) }}</td>
        {% if has_line_prices %}
        <td>{{ format_money(line.unit_price) }}</td>
        {% if document.has_discounts %}<td>{{ format_percentage(line.discount_pct) if line.discount_pct }}</td>{% endif %}
        {% if has_mixed_vat %}<td>{{ format_percentage(line.vat_pct) }}</td>{% endif %}
        {% endif %}
        <td>{{ format_money(line.net) if has_line_prices }}</td>
      </tr>
      {% endfor %}
      {% endfor %}
    </tbody>
  </table>

  <div class="closing">
    <table class="totals">
      <tr>
        <td class="muted">{{ _('Subtotal') }}</td>
        <td class="figure">{{ format_money(document.subtotal) }}</td>
      </tr>
      {% for rate in document.vat_rates %}
      <tr>
        <td class="muted">{{ _('VAT %(rate)s on %(base)s', rate=format_percentage(rate.vat_pct), base=format_money(rate.base)) }}</td>
        <td class="figure">{{ format_money(rate.vat) }}</td>
      </tr>
      {% endfor %}
    </table>
    <table class="totals total">
      <tr>
        <td>{{ _('Total') }}</td>
        <td class="figure">{{ format_money(document.total) }}</td>
      </tr>
    </table>
  </div>

  {% if letterhead.terms %}
  <section class="terms">
    <h3>{{ _('Terms') }}</h3>
    <p class="multiline muted">{{ letterhead.terms }}</p>
  </section>
  {% endif %}

  <section class="acceptance">
    <h3>{{ _('Acceptance') }}</h3>
    <p class="muted">{{ _('By signing, the client accepts this offer and its terms, with an obligation to pay.') }}</p>
    <table class="signatures">
      <tr>
        <td class="signature"><b>{{ letterhead.company_name }}</b><p class="muted">{{ _('Signature and date') }}</p></td>
        <td class="gap"></td>
        <td class="signature"><b>{{ letterhead.client_name }}</b><p class="muted">{{ _('Signature and date') }}</p></td>
      </tr>
    </table>
  </section>
</body>
</html>
