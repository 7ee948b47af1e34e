import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { showToast } from '../../../components/feedback/toast';
import { useServices } from '../../../context/services';
import { encodeTicket, findById } from '../../../domain';
import { selectConfigurationVersion } from '../../../redux';
import { useTranslation } from '../../../translations';
import { createQrDrawing } from './qrDrawing';
import { createTicketHtml } from './ticketHtml';

/**
 * Returns the QR code and readable details of a dispatch's ticket, and prints them.
 * @param {object} row The queue row of the dispatch.
 */
export const useTicket = (row) => {
  const { t, language, formatQuantity, formatFullDateTime } = useTranslation();
  const { printer } = useServices();
  const [isPrinting, setIsPrinting] = useState(false);
  const { project, locations, unitTypes } = useSelector((state) =>
    selectConfigurationVersion(state, row.projectId, row.configVersion),
  );

  const code = encodeTicket(row);
  const qrDrawing = useMemo(() => createQrDrawing(code), [code]);
  const unitType = findById(unitTypes, row.unitTypeId);
  const details = [
    { label: t('capture.ticket.project'), value: project.name },
    { label: t('capture.ticket.origin'), value: findById(locations, row.locationId)?.name },
    {
      label: t('capture.ticket.destination'),
      value: findById(locations, row.destinationLocationId)?.name,
    },
    {
      label: t('capture.ticket.time'),
      value: formatFullDateTime(row.capturedAt),
    },
    {
      label: t('capture.ticket.quantity'),
      value:
        unitType && row.quantity !== null && formatQuantity(row.quantity, unitType.quantityUnit),
    },
  ].filter(({ value }) => value);

  const printTicket = async () => {
    setIsPrinting(true);
    try {
      const title = t('capture.ticket.title');
      await printer.printHtml(
        createTicketHtml({ title, unitId: row.unitId, qrDrawing, language, details }),
      );
    } catch {
      showToast({ tone: 'danger', title: t('capture.ticket.printFailed') });
    } finally {
      setIsPrinting(false);
    }
  };

  return { qrDrawing, details, isPrinting, printTicket };
};
